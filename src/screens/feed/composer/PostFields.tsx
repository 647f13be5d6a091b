import { useState, type FC } from 'react';
import { StyleSheet } from 'react-native';
import { SheetLayout } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ChoiceField, PracticeAreaField } from '../../../components/ChoiceField';
import { SelectField } from '../../../components/SelectField';
import { TextField } from '../../../components/TextField';
import { MAX_TEXT_LENGTHS } from '../../../constants/posts';
import type { PostKind, PracticeArea, UpdatePostBody } from '../../../services/api';
import { closeSheet, openSheet } from '../../../stores/sheetStore';
import { convertLabelsToOptions } from '../../../utils/options';

const VISIBILITY_OPTIONS = convertLabelsToOptions({ public: 'All members', connections: 'Connections only' });

interface PostFieldsProps {
  kind: PostKind;
  values: UpdatePostBody;
  onChange(changes: Partial<UpdatePostBody>): void;
}

export const PostTextField: FC<PostFieldsProps> = ({ kind, values, onChange }) => (
  <TextField
    label={kind === 'post' ? 'Your post' : 'Caption'}
    hint={kind === 'post' ? 'Citations become links' : 'Optional'}
    placeholder={kind === 'post' ? 'Share an insight, a ruling or a practical takeaway' : 'Say what this is about'}
    value={values.text}
    onChangeText={(text) => onChange({ text })}
    characterLimit={MAX_TEXT_LENGTHS[kind]}
    multiline
    style={kind === 'post' ? styles.body : styles.caption}
  />
);

const TagSheet: FC<{ initialTags: PracticeArea[]; onChange(tags: PracticeArea[]): void }> = ({
  initialTags,
  onChange,
}) => {
  const [tags, setTags] = useState(initialTags);

  function changeTags(newTags: PracticeArea[]): void {
    setTags(newTags);
    onChange(newTags);
  }

  return (
    <SheetLayout title="Tags" footer={<Button label="Done" onPress={closeSheet} />}>
      <PracticeAreaField label="Practice areas" value={tags} onChange={changeTags} />
    </SheetLayout>
  );
};

/** The tags and the visibility. A story has no tags, and a firm update is always public. */
export const PostAudienceFields: FC<PostFieldsProps & { isFirmUpdate: boolean }> = ({
  kind,
  isFirmUpdate,
  values,
  onChange,
}) => (
  <>
    {!isFirmUpdate && (
      <ChoiceField
        label="Who can see this"
        options={VISIBILITY_OPTIONS}
        value={values.visibility}
        onChange={(visibility) => onChange({ visibility })}
      />
    )}
    {kind !== 'story' && (
      <SelectField
        label="Tags"
        hint="Optional"
        placeholder="Add practice areas"
        value={values.tags.join(', ')}
        onPress={() => openSheet(<TagSheet initialTags={values.tags} onChange={(tags) => onChange({ tags })} />)}
      />
    )}
  </>
);

const styles = StyleSheet.create({
  body: { minHeight: 160 },
  caption: { minHeight: 72 },
});
