import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Column } from '../../../components/Layout';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../../constants';
import type { Judgment } from '../../../services/api';
import { formatJudgmentCitation } from '../../../utils/citations';
import { formatDate, joinDetails } from '../../../utils/format';
import { copyText } from './copyText';

export const JudgmentTitle: FC<{ judgment: Judgment }> = ({ judgment }) => (
  <Column gap="xs" align="flex-start">
    <AppText variant="overline" color="textSecondary">
      {joinDetails(judgment.court, formatDate(judgment.decidedOn, 'd MMMM yyyy'))}
    </AppText>
    <AppText variant="serifTitle" role="heading" maxFontSizeMultiplier={1.5}>
      {judgment.title}
    </AppText>
    <Touchable
      label="Copy citation"
      accessibilityHint={judgment.citation ?? undefined}
      onPress={() => copyText(formatJudgmentCitation(judgment), 'Citation copied')}
      style={styles.citation}
    >
      <AppText variant="small" color="textSecondary" style={styles.citationText}>
        {judgment.citation ?? 'Copy citation'}
      </AppText>
      <Icon name="copy-outline" size={15} color="textSecondary" />
    </Touchable>
  </Column>
);

const styles = StyleSheet.create({
  citation: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginVertical: -SPACING.md,
    paddingVertical: SPACING.md,
  },
  citationText: { flexShrink: 1 },
});
