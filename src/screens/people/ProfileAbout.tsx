import type { FC } from 'react';
import { Button } from '../../components/Button';
import { RowGroup, Section } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Tag } from '../../components/Tag';
import type { Tone } from '../../constants';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Experience, ProfileDetails } from '../../services/api';
import { formatDate, joinDetails } from '../../utils/format';

interface CareerSectionProps {
  title: string;
  icon: IconName;
  tone?: Tone;
  entries: { id: string; title: string; subtitle: string }[];
  addLabel: string;
  /** Set on the member's own profile. Without `entryId`, it adds an entry. */
  onEdit?(entryId?: string): void;
}

const CareerSection: FC<CareerSectionProps> = ({ title, icon, tone, entries, addLabel, onEdit }) => (
  <Section
    title={title}
    action={
      onEdit &&
      entries.length > 0 && (
        <Button label="Add" accessibilityLabel={addLabel} icon="add" variant="text" isCompact onPress={onEdit} />
      )
    }
  >
    <RowGroup>
      {entries.map(({ id, ...text }) => (
        <ListRow key={id} icon={icon} tone={tone} onPress={onEdit && (() => onEdit(id))} {...text} />
      ))}
      {entries.length === 0 &&
        (onEdit ? (
          <ListRow icon="add" tone={tone} title={addLabel} onPress={onEdit} />
        ) : (
          <ListRow icon={icon} tone="neutral" title="None added yet" />
        ))}
    </RowGroup>
  </Section>
);

function formatPeriod({ startDate, endDate }: Experience): string {
  return `${formatDate(startDate, 'MMM yyyy')} to ${endDate ? formatDate(endDate, 'MMM yyyy') : 'present'}`;
}

export const ProfileAbout: FC<{ details: ProfileDetails; isOwn: boolean }> = ({ details, isOwn }) => {
  const navigation = useAppNavigation();
  return (
    <Column gap="lg">
      <Row gap="sm" isWrapping>
        {details.practiceAreas.map((area) => (
          <Tag key={area} label={area} tone="primary" />
        ))}
      </Row>
      <CareerSection
        title="Experience"
        icon="briefcase"
        entries={details.experiences.map((entry) => ({
          id: entry.id,
          title: entry.position,
          subtitle: `${entry.organization}\n${formatPeriod(entry)}`,
        }))}
        addLabel="Add experience"
        onEdit={isOwn ? (entryId) => navigation.navigate('EditExperience', { entryId }) : undefined}
      />
      <CareerSection
        title="Qualifications"
        icon="school"
        tone="accent"
        entries={details.qualifications.map((entry) => ({
          id: entry.id,
          title: entry.title,
          subtitle: joinDetails(entry.institution, String(entry.year)),
        }))}
        addLabel="Add a qualification"
        onEdit={isOwn ? (entryId) => navigation.navigate('EditQualification', { entryId }) : undefined}
      />
    </Column>
  );
};
