CREATE FUNCTION update_post_like_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE posts SET like_count = like_count + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
  WHERE id = coalesce(NEW.post_id, OLD.post_id);
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER post_likes_update_count AFTER INSERT OR DELETE ON post_likes
FOR EACH ROW EXECUTE FUNCTION update_post_like_count();
--> statement-breakpoint
CREATE FUNCTION update_post_comment_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE posts SET comment_count = comment_count + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
  WHERE id = coalesce(NEW.post_id, OLD.post_id);
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER comments_update_count AFTER INSERT OR DELETE ON comments
FOR EACH ROW EXECUTE FUNCTION update_post_comment_count();
--> statement-breakpoint
CREATE FUNCTION update_firm_follower_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    UPDATE firms SET follower_count = follower_count + 1 WHERE id = NEW.firm_id;
  ELSE
    UPDATE firms SET follower_count = follower_count - 1 WHERE id = OLD.firm_id;
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER firm_follows_update_count AFTER INSERT OR DELETE ON firm_follows
FOR EACH ROW EXECUTE FUNCTION update_firm_follower_count();
--> statement-breakpoint
-- The row lock serialises concurrent deletions of a firm's last two admins.
CREATE FUNCTION delete_firm_without_admin() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM firms WHERE id = OLD.firm_id FOR NO KEY UPDATE;
  DELETE FROM firms
  WHERE id = OLD.firm_id AND NOT EXISTS (SELECT FROM firm_members WHERE firm_id = OLD.firm_id AND is_admin);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER firm_members_delete_firm AFTER DELETE ON firm_members
FOR EACH ROW WHEN (OLD.is_admin) EXECUTE FUNCTION delete_firm_without_admin();
--> statement-breakpoint
-- A logo passes to a remaining admin, so it is not deleted with the member who uploaded it.
CREATE FUNCTION transfer_firm_logos() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE uploads SET owner_id = firm_members.user_id
  FROM firms
  JOIN firm_members ON firm_members.firm_id = firms.id AND firm_members.is_admin
  JOIN users ON users.id = firm_members.user_id AND users.id <> OLD.id AND users.deleted_at IS NULL
  WHERE uploads.owner_id = OLD.id AND uploads.id = firms.logo_upload_id;
  RETURN OLD;
END $$;
--> statement-breakpoint
CREATE TRIGGER users_transfer_firm_logos BEFORE DELETE ON users
FOR EACH ROW EXECUTE FUNCTION transfer_firm_logos();
--> statement-breakpoint
CREATE FUNCTION update_answer_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE questions SET answer_count = answer_count + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
  WHERE id = coalesce(NEW.question_id, OLD.question_id);
  RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER answers_update_count AFTER INSERT OR DELETE ON answers
FOR EACH ROW EXECUTE FUNCTION update_answer_count();--> statement-breakpoint
CREATE FUNCTION apply_vote() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  score_change integer := coalesce(NEW.value, 0) - coalesce(OLD.value, 0);
  target_answer_id uuid := coalesce(NEW.answer_id, OLD.answer_id);
  recipient_id uuid;
  event_kind reputation_event_kind;
BEGIN
  IF target_answer_id IS NULL THEN
    UPDATE questions SET score = score + score_change WHERE id = coalesce(NEW.question_id, OLD.question_id)
    RETURNING author_id INTO recipient_id;
    event_kind := 'question_upvoted';
  ELSE
    UPDATE answers SET score = score + score_change WHERE id = target_answer_id RETURNING author_id INTO recipient_id;
    event_kind := CASE NEW.value WHEN 1 THEN 'answer_upvoted' ELSE 'answer_downvoted' END;
  END IF;
  IF TG_OP = 'UPDATE' THEN
    DELETE FROM reputation_events WHERE vote_id = OLD.id;
  END IF;
  IF NEW.points <> 0 AND recipient_id IS NOT NULL THEN
    INSERT INTO reputation_events (user_id, kind, points, question_id, answer_id, vote_id, month, tags, created_at)
    SELECT recipient_id, event_kind, NEW.points, id, NEW.answer_id, NEW.id, NEW.month, tags, NEW.created_at
    FROM questions WHERE id = NEW.question_id;
  END IF;
  RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER votes_apply AFTER INSERT OR UPDATE OR DELETE ON votes
FOR EACH ROW EXECUTE FUNCTION apply_vote();--> statement-breakpoint
-- Updates the users row first, so its lock serializes all changes to one member's totals.
CREATE FUNCTION apply_reputation_event() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE users SET reputation = reputation + coalesce(NEW.points, 0) - coalesce(OLD.points, 0)
  WHERE id = coalesce(NEW.user_id, OLD.user_id);
  IF TG_OP <> 'INSERT' THEN
    UPDATE reputation_totals SET points = points - OLD.points
    WHERE user_id = OLD.user_id AND period IN ('all', OLD.month) AND area = ANY (array_append(OLD.tags::text[], 'all'));
  END IF;
  IF TG_OP <> 'DELETE' THEN
    INSERT INTO reputation_totals (user_id, period, area, points)
    SELECT NEW.user_id, period, area, NEW.points
    FROM unnest(ARRAY['all', NEW.month]) period, unnest(array_append(NEW.tags::text[], 'all')) area
    ON CONFLICT (user_id, period, area) DO UPDATE SET points = reputation_totals.points + excluded.points;
  END IF;
  RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER reputation_events_apply AFTER INSERT OR UPDATE OR DELETE ON reputation_events
FOR EACH ROW EXECUTE FUNCTION apply_reputation_event();
--> statement-breakpoint
-- Adds the deltas to the counts of each occurrence in member_ids. Rows are locked in id order to avoid deadlocks.
CREATE FUNCTION adjust_relationship_counts(member_ids uuid[], connection_delta integer, follower_delta integer)
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO relationship_counts AS counts (user_id, connection_count, follower_count)
  SELECT member_id, count(*) * connection_delta, count(*) * follower_delta
  FROM unnest(member_ids) member_id JOIN users ON users.id = member_id
  GROUP BY member_id ORDER BY member_id
  ON CONFLICT (user_id) DO UPDATE SET
    connection_count = counts.connection_count + excluded.connection_count,
    follower_count = counts.follower_count + excluded.follower_count;
END
$$;
--> statement-breakpoint
CREATE FUNCTION update_connection_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM adjust_relationship_counts(
    array(SELECT user_id FROM changed_rows WHERE (SELECT is_active FROM users WHERE users.id = peer_id)),
    CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END,
    0
  );
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER connections_count_inserted AFTER INSERT ON connections
REFERENCING NEW TABLE AS changed_rows FOR EACH STATEMENT EXECUTE FUNCTION update_connection_counts();
--> statement-breakpoint
CREATE TRIGGER connections_count_deleted AFTER DELETE ON connections
REFERENCING OLD TABLE AS changed_rows FOR EACH STATEMENT EXECUTE FUNCTION update_connection_counts();
--> statement-breakpoint
CREATE FUNCTION update_follower_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM adjust_relationship_counts(
    array(SELECT followee_id FROM changed_rows WHERE (SELECT is_active FROM users WHERE users.id = follower_id)),
    0,
    CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
  );
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER follows_count_inserted AFTER INSERT ON follows
REFERENCING NEW TABLE AS changed_rows FOR EACH STATEMENT EXECUTE FUNCTION update_follower_counts();
--> statement-breakpoint
CREATE TRIGGER follows_count_deleted AFTER DELETE ON follows
REFERENCING OLD TABLE AS changed_rows FOR EACH STATEMENT EXECUTE FUNCTION update_follower_counts();
--> statement-breakpoint
-- Removes a member from other members' counts on suspension or deletion, and restores them on reinstatement.
CREATE FUNCTION update_peer_counts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  delta integer := CASE WHEN OLD.is_active THEN -1 ELSE 1 END;
BEGIN
  PERFORM adjust_relationship_counts(array(SELECT peer_id FROM connections WHERE user_id = OLD.id), delta, 0);
  PERFORM adjust_relationship_counts(array(SELECT followee_id FROM follows WHERE follower_id = OLD.id), 0, delta);
  RETURN OLD;
END
$$;
--> statement-breakpoint
CREATE TRIGGER users_count_activation AFTER UPDATE OF onboarded_at, suspended_at, deleted_at ON users
FOR EACH ROW WHEN (OLD.is_active <> NEW.is_active) EXECUTE FUNCTION update_peer_counts();
--> statement-breakpoint
CREATE TRIGGER users_count_deletion BEFORE DELETE ON users
FOR EACH ROW WHEN (OLD.is_active) EXECUTE FUNCTION update_peer_counts();
--> statement-breakpoint
-- Each term starts with its field: n (name), j (jurisdiction), a (practice area) or t (a word of the name with
-- one character replaced by a question mark, which lets a misspelt word match).
CREATE FUNCTION update_member_search_terms() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO member_search_terms (user_id, terms)
  VALUES (NEW.id, array_to_tsvector(array(
    SELECT 'n:' || word FROM unnest(split_search_words(NEW.name)) word
    UNION ALL SELECT 't:' || overlay(word PLACING '?' FROM character_index)
      FROM unnest(split_search_words(NEW.name)) word, generate_series(1, length(word)) character_index
    UNION ALL SELECT 'j:' || word FROM unnest(split_search_words(NEW.jurisdiction)) word
    UNION ALL SELECT 'a:' || replace(lower(area::text), ' ', '') FROM unnest(NEW.practice_areas) area
  )))
  ON CONFLICT (user_id) DO UPDATE SET terms = excluded.terms;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER users_update_search_terms AFTER INSERT OR UPDATE OF name, jurisdiction, practice_areas ON users
FOR EACH ROW EXECUTE FUNCTION update_member_search_terms();
--> statement-breakpoint
-- Each import updates the counts of common terms. Free space keeps those updates heap-only.
ALTER TABLE search_terms SET (fillfactor = 50);
--> statement-breakpoint
-- Phrase verification reads thousands of these rows, so they stay inline and uncompressed.
ALTER TABLE search_passages SET (toast_tuple_target = 8160);
--> statement-breakpoint
ALTER TABLE search_phrase_filters SET (toast_tuple_target = 8160), ALTER bits SET STORAGE EXTERNAL;
--> statement-breakpoint
-- Index-only scans need a current visibility map.
ALTER TABLE search_postings SET (autovacuum_vacuum_insert_scale_factor = 0.01);
--> statement-breakpoint
CREATE FUNCTION delete_search_postings() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM search_postings WHERE term_id = ANY (OLD.term_ids) AND document_id = OLD.document_id;
  UPDATE search_terms SET document_count = document_count - 1 WHERE id = ANY (OLD.term_ids);
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER search_document_terms_delete AFTER DELETE ON search_document_terms
FOR EACH ROW EXECUTE FUNCTION delete_search_postings();
--> statement-breakpoint
CREATE FUNCTION record_upload_insert() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO storage_usage (user_id, document_bytes, media_bytes)
  VALUES (
    NEW.owner_id,
    CASE WHEN NEW.purpose = 'document' THEN NEW.size_bytes ELSE 0 END,
    CASE WHEN NEW.purpose IN ('post_image', 'post_video') THEN NEW.size_bytes ELSE 0 END
  )
  ON CONFLICT (user_id) DO UPDATE SET
    document_bytes = storage_usage.document_bytes + excluded.document_bytes,
    media_bytes = storage_usage.media_bytes + excluded.media_bytes;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER record_upload_insert AFTER INSERT ON uploads FOR EACH ROW EXECUTE FUNCTION record_upload_insert();
--> statement-breakpoint
CREATE FUNCTION record_upload_delete() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE storage_usage SET
    document_bytes = document_bytes - CASE WHEN OLD.purpose = 'document' THEN OLD.size_bytes ELSE 0 END,
    media_bytes = media_bytes - CASE WHEN OLD.purpose IN ('post_image', 'post_video') THEN OLD.size_bytes ELSE 0 END
  WHERE user_id = OLD.owner_id;
  INSERT INTO orphaned_blobs (key, deletable_at) VALUES (OLD.id, 'epoch');
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER record_upload_delete AFTER DELETE ON uploads FOR EACH ROW EXECUTE FUNCTION record_upload_delete();
--> statement-breakpoint
CREATE FUNCTION update_storage_entry_counters() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP <> 'INSERT' THEN
    UPDATE storage_entries SET child_count = child_count - 1 WHERE id = OLD.parent_id;
    UPDATE storage_usage SET file_bytes = file_bytes - OLD.size_bytes WHERE user_id = OLD.owner_id;
  END IF;
  IF TG_OP <> 'DELETE' THEN
    UPDATE storage_entries SET child_count = child_count + 1 WHERE id = NEW.parent_id;
    UPDATE storage_usage SET file_bytes = file_bytes + NEW.size_bytes WHERE user_id = NEW.owner_id;
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER update_storage_entry_counters AFTER INSERT OR DELETE OR UPDATE OF parent_id ON storage_entries
FOR EACH ROW EXECUTE FUNCTION update_storage_entry_counters();
