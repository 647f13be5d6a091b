import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FileCard } from '../../components/files/FileCard';
import { useOpenFile } from '../../components/files/useOpenFile';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { MemberRow } from '../../components/MemberRow';
import { ReasonSheet } from '../../components/ReasonSheet';
import { openStaffActions } from '../../components/StaffActions';
import { Tag } from '../../components/Tag';
import { RADII, SPACING, type Colors } from '../../constants';
import { REPORT_REASON_LABELS, REPORT_TARGET_LABELS } from '../../constants/reports';
import { useStyles } from '../../hooks/useTheme';
import { decideReport } from '../../queries/reports';
import type { Report } from '../../services/api';
import { openSheet } from '../../stores/sheetStore';
import { formatAge, joinDetails } from '../../utils/format';

const getActionLabel = (report: Report): string => (report.targetType === 'member' ? 'Suspend' : 'Remove');

function openRemovalSheet(report: Report): void {
  const isMember = report.targetType === 'member';
  openSheet(
    <ReasonSheet
      title={isMember ? 'Suspend this member?' : `Remove this ${REPORT_TARGET_LABELS[report.targetType]}?`}
      message={
        isMember
          ? 'They are signed out and hidden until staff restore the account.'
          : 'It is deleted for everyone. Its author and the reporter see your reason.'
      }
      confirmLabel={getActionLabel(report)}
      suggestions={report.reason === 'other' ? [] : [REPORT_REASON_LABELS[report.reason]]}
      isDestructive
      onSubmit={(reason) => decideReport(report.id, { status: 'actioned', reason })}
    />,
  );
}

function openDismissalSheet(report: Report): void {
  openSheet(
    <ReasonSheet
      title="Dismiss this report?"
      message="Nothing is removed. The reporter sees your reason."
      confirmLabel="Dismiss"
      suggestions={['It does not break the terms']}
      onSubmit={(reason) => decideReport(report.id, { status: 'dismissed', reason })}
    />,
  );
}

export const ReportCard: FC<{ report: Report }> = ({ report }) => {
  const styles = useStyles(createStyles);
  const openFile = useOpenFile();
  const { author, reporter, reportedText, note } = report;
  const details = joinDetails(
    `Reported ${REPORT_TARGET_LABELS[report.targetType]}`,
    report.isTargetDeleted && 'since deleted',
  );
  return (
    <Card>
      <Row justify="space-between" gap="sm" isWrapping>
        <Tag tone="error" icon="flag" label={REPORT_REASON_LABELS[report.reason]} />
        <AppText variant="caption" color="textSecondary">
          {formatAge(report.createdAt)}
        </AppText>
      </Row>
      <Column gap="sm" style={styles.content}>
        {author && (
          <MemberRow
            member={author}
            details={details}
            avatarSize={36}
            trailing={
              <IconButton
                icon="ellipsis-horizontal"
                label={`Staff actions for ${author.name}`}
                color="textSecondary"
                onPress={() => openStaffActions(author)}
              />
            }
          />
        )}
        {reportedText !== '' && <AppText selectable>{reportedText}</AppText>}
        {report.attachments.map((attachment) => (
          <FileCard key={attachment.uploadId} file={attachment} onPress={() => openFile(attachment)} />
        ))}
      </Column>
      <AppText variant="small" color="textSecondary">
        Reported by {reporter.name}
        {note !== '' && `: “${note}”`}
      </AppText>
      <Row gap="sm">
        <Button label="Dismiss" variant="outline" onPress={() => openDismissalSheet(report)} style={styles.action} />
        <Button
          label={getActionLabel(report)}
          variant="destructive"
          onPress={() => openRemovalSheet(report)}
          style={styles.action}
        />
      </Row>
    </Card>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    content: { padding: SPACING.md, borderRadius: RADII.control, borderWidth: 1, borderColor: colors.border },
    action: { flex: 1 },
  });
