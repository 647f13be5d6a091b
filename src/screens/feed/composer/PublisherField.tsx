import type { FC } from 'react';
import { openOptionSheet } from '../../../components/OptionSheet';
import { SelectField } from '../../../components/SelectField';
import { useAccount } from '../../../queries/account';
import { useAdministeredFirmsQuery } from '../../../queries/firms';

interface PublisherFieldProps {
  firmId: string | undefined;
  onChange(firmId: string | undefined): void;
}

/** Chooses between the member and the firms they administer. Renders nothing for a member with no firm. */
export const PublisherField: FC<PublisherFieldProps> = ({ firmId, onChange }) => {
  const account = useAccount();
  const { data: firms = [] } = useAdministeredFirmsQuery();
  if (firms.length === 0 && !firmId) {
    return null;
  }
  const options = [
    { value: undefined, label: account.name },
    ...firms.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <SelectField
      label="Post as"
      hint={firmId && 'Firm updates are visible to all members'}
      placeholder="Your firm"
      value={options.find((option) => option.value === firmId)?.label}
      onPress={() => openOptionSheet<string | undefined>({ title: 'Post as', options, value: firmId, onChange })}
    />
  );
};
