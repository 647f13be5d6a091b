import type { FC } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { QueryState } from '../../components/QueryState';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLegalDocumentQuery } from '../../queries/legal';
import type { ScreenProps } from '../../types/navigation/root';

const TITLES = { terms: 'Terms of use', privacy: 'Privacy notice' };

export const LegalDocumentScreen: FC<ScreenProps<'LegalDocument'>> = ({ route }) => {
  const { documentName } = route.params;
  const documentQuery = useLegalDocumentQuery(documentName);
  return (
    <Screen>
      <ScreenHeader title={TITLES[documentName]} />
      <QueryState query={documentQuery}>
        {({ sections }) => (
          <ScrollContent>
            {sections.map(({ heading, text }) => (
              <Card key={heading}>
                <AppText variant="cardTitle" role="heading">
                  {heading}
                </AppText>
                <AppText color="textSecondary" selectable>
                  {text}
                </AppText>
              </Card>
            ))}
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
};
