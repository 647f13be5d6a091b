import { buildPassages, type Passage } from '../src/modules/summaries/document.js';
import { ROLES } from '../src/modules/summaries/model.js';
import { extractPassageFeatures, extractRoleFeatures } from '../src/modules/summaries/word-features.js';
import type { Report, RoleDocument } from './datasets.js';
import type { Example } from './optimizers.js';

export interface LabelledReport {
  passages: Passage[];
  passageExamples: Example[];
  holdingExamples: Example[];
}

/** A headnote repeats a sentence when it contains this fraction of the sentence's word triples. */
const MIN_HEADNOTE_OVERLAP = 0.4;

function listWordTriples(text: string): string[] {
  const words =
    text
      .toLowerCase()
      .replace(/\b(?:the|a|an)\b/g, '')
      .match(/[a-z]+/g) ?? [];
  return words.slice(2).map((_word, index) => words.slice(index, index + 3).join(' '));
}

/** The headnote supplies labels only. No feature is computed from it. */
export function labelReport({ rows, keyIndexes, headnote }: Report): LabelledReport {
  const passages = buildPassages(rows);
  const headnoteTriples = new Set(listWordTriples(headnote));

  function isInHeadnote(text: string): boolean {
    const triples = listWordTriples(text);
    return triples.filter((triple) => headnoteTriples.has(triple)).length > MIN_HEADNOTE_OVERLAP * triples.length;
  }

  return {
    passages,
    passageExamples: passages.map((passage) => ({
      features: extractPassageFeatures(passage),
      label: Number(keyIndexes.includes(passage.paragraphIndex)),
    })),
    holdingExamples: passages
      .flatMap(({ sentences }) => sentences)
      .map((sentence) => ({
        features: sentence.features,
        label: Number(keyIndexes.includes(sentence.paragraphIndex) && isInHeadnote(sentence.text)),
      })),
  };
}

export function buildRoleExamples(document: RoleDocument): Example[] {
  return buildPassages(document.rows)
    .flatMap(({ sentences }) => sentences)
    .map((sentence, index, sentences) => ({
      features: extractRoleFeatures(sentence, index, sentences),
      label: ROLES.findIndex((role) => role === document.getLabel(sentence)),
    }));
}
