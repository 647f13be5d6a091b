CREATE EXTENSION IF NOT EXISTS pg_trgm;--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS unaccent;
--> statement-breakpoint
-- English stemming without stop words: "will" and "not" carry meaning in law.
CREATE TEXT SEARCH DICTIONARY english_all_words_stem (TEMPLATE = snowball, LANGUAGE = english);--> statement-breakpoint
CREATE TEXT SEARCH CONFIGURATION english_all_words (COPY = english);--> statement-breakpoint
ALTER TEXT SEARCH CONFIGURATION english_all_words ALTER MAPPING REPLACE english_stem WITH english_all_words_stem;
--> statement-breakpoint
-- Lower-case words without accents or apostrophes. Any other ASCII character that is not a letter or digit
-- separates words, so a word holds no tsquery syntax and other scripts split the same way in every locale.
CREATE FUNCTION public.split_search_words(input text) RETURNS text[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT array_remove(
    regexp_split_to_array(
      translate(lower(public.unaccent('public.unaccent'::regdictionary, normalize(input, NFKC))), '''’', ''),
      '[^a-z0-9\u0080-\U0010FFFF]+'
    ),
    ''
  )
$$;
--> statement-breakpoint
CREATE FUNCTION public.build_credential_key(issuing_body text, bar_number text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT array_to_string(array_remove(array_remove(public.split_search_words(issuing_body), 'the'), 'and'), '')
    || ':'
    || replace(
      regexp_replace(array_to_string(public.split_search_words(bar_number), ' '), '(?<![0-9])0+(?=[0-9])', '', 'g'),
      ' ',
      ''
    )
$$;
