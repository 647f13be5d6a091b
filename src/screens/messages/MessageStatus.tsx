import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants';
import { retryOutboxMessage } from '../../stores/outboxStore';
import type { ThreadEntry } from './threadEntries';
import { formatMessageTime } from './threadLabels';

const RETRY_HEIGHT = 28;

const RECEIPTS = {
  sending: { icon: 'time-outline', color: 'textSecondary', label: 'sending' },
  sent: { icon: 'checkmark', color: 'textSecondary', label: 'Sent' },
  read: { icon: 'checkmark-done', color: 'primary', label: 'Read' },
  received: undefined,
} as const;

export const MessageStatus: FC<{ entry: ThreadEntry }> = ({ entry: { status, clientId, createdAt } }) => {
  if (status === 'failed') {
    return (
      <Touchable
        label="failed – tap to retry"
        onPress={() => retryOutboxMessage(clientId)}
        hitSlop={(MIN_TOUCH_SIZE - RETRY_HEIGHT) / 2}
      >
        <Row gap="xs" style={styles.retry}>
          <Icon name="alert-circle" size={15} color="error" />
          <AppText variant="captionStrong" color="error">
            failed – tap to retry
          </AppText>
        </Row>
      </Touchable>
    );
  }
  const receipt = RECEIPTS[status];
  return (
    <Row gap="xs" style={styles.receipt}>
      {status !== 'sending' && (
        <AppText variant="caption" color="textSecondary">
          {formatMessageTime(createdAt)}
        </AppText>
      )}
      {receipt && (
        <>
          <Icon name={receipt.icon} size={15} color={receipt.color} />
          <AppText variant="caption" color="textSecondary">
            {receipt.label}
          </AppText>
        </>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  retry: { minHeight: RETRY_HEIGHT, paddingHorizontal: SPACING.xs },
  receipt: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
});
