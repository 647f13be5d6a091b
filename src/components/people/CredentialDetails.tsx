import type { FC } from 'react';
import type { VerificationRequest } from '../../services/api';
import { formatDate } from '../../utils/format';
import { AppText } from '../AppText';
import { FileCard } from '../files/FileCard';
import { useOpenFile } from '../files/useOpenFile';
import { Column, Row } from '../Layout';

export const CredentialDetails: FC<{ request: VerificationRequest }> = ({ request }) => {
  const openFile = useOpenFile();
  const { certificate } = request;
  const valuesByLabel = {
    Number: request.barNumber,
    'Issued by': request.issuingBody,
    Submitted: formatDate(request.createdAt),
  };
  return (
    <>
      <Column gap="sm">
        {Object.entries(valuesByLabel).map(([label, value]) => (
          <Row key={label} gap="md" align="baseline">
            <AppText variant="small" color="textSecondary" style={{ flex: 1 }}>
              {label}
            </AppText>
            <AppText variant="bodyStrong" selectable style={{ flex: 2.5 }}>
              {value}
            </AppText>
          </Row>
        ))}
      </Column>
      {certificate && <FileCard file={certificate} onPress={() => openFile(certificate)} />}
    </>
  );
};
