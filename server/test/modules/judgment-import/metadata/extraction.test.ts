import { describe, expect, it } from 'vitest';
import { normalizeCourtName } from '../../../../src/modules/judgment-import/metadata/courts.js';
import { extractMetadata } from '../../../../src/modules/judgment-import/metadata/extraction.js';

function extractFromHeader(header: string, signatures = '') {
  const body = '1. The order was passed on 3 June 2019 and follows 2017 SMPL 6.\n2. The appeal is allowed.';
  return extractMetadata({ text: `${header}\nJUDGMENT\n${body}\n${signatures}` });
}

describe('date', () => {
  it.each([
    'Reserved on: 01.02.2021\nPronounced on: 04.05.2021',
    'DATE OF JUDGMENT: 04/05/2021',
    'DATED THIS THE 4TH DAY OF MAY, 2021',
    'Judgment delivered on: May 04, 2021',
    'Date: 2021-05-04',
    '4 May 2021',
    'Asha vs The Board on 4 May, 2021',
  ])('reads %j', (header) => {
    expect(extractFromHeader(header).decidedOn).toBe('2021-05-04');
  });

  it("prefers the signatures' date to the publisher's", () => {
    const { decidedOn } = extractFromHeader('Asha vs The Board on 4 May, 1947', '.......J.\n(A. Rao)\nMay 4, 2021');

    expect(decidedOn).toBe('2021-05-04');
  });

  it.each([
    'Reserved on: 01.02.2021',
    'Decided on: 31.02.2021',
    'Decided on: 04.05.21',
    'Decided on: 04.05.2021\nDecided on: 05.05.2021',
  ])('gives no date for %j', (header) => {
    expect(extractFromHeader(header).decidedOn).toBeUndefined();
  });
});

describe('title', () => {
  it.each([
    'Appeal No. 4 of 2020\nAsha Stores ... Appellant\nVersus\nThe Port\nBoard ... Respondent(s)',
    'Appeal 4/2020\nAsha Stores .....Petitioner\nThrough: Mr. Sen,\nAdvocate\nversus\nThe Port Board .....Respondent\nThrough: Ms. Rao',
    'PETITIONER:\nAsha Stores\nVs.\nRESPONDENT:\nThe Port Board\nDATE OF JUDGMENT: 04/05/2021',
    'Asha Stores vs The Port Board on 4\nMay, 2021',
    'Asha Stores v The Port Board',
  ])('reads %j', (header) => {
    expect(extractFromHeader(header).title).toBe('Asha Stores v. The Port Board');
  });
});

describe('citation', () => {
  it("reads the judgment's own citation", () => {
    expect(extractFromHeader('2021 SMPL 77 REPORTABLE').citation).toBe('2021 SMPL 77');
  });

  it('ignores the citation of the judgment under appeal', () => {
    expect(extractFromHeader('On appeal from: 2019 SMPL 9').citation).toBeUndefined();
  });
});

describe('court', () => {
  it('reads a name that continues on the next line', () => {
    expect(extractFromHeader('* IN THE HIGH COURT OF JUDICATURE\nAT PATNA').court).toBe(
      'High Court of Judicature at Patna',
    );
  });

  it.each([
    ['IN THE HIGH COURT OF DELHI AT NEW DELHI', 'High Court of Delhi'],
    ['Delhi High Court', 'High Court of Delhi'],
    ['Punjab & Haryana High Court', 'High Court of Punjab and Haryana'],
    ["The Hon'ble Supreme Court of India", 'Supreme Court of India'],
    ['IN THE SAMPLE  COURT', 'Sample Court'],
    ['Sample court', 'Sample Court'],
    ['Supreme Court of Canada', 'Supreme Court of Canada'],
  ])('normalizes %j to %j', (name, expected) => {
    expect(normalizeCourtName(name)).toBe(expected);
  });
});
