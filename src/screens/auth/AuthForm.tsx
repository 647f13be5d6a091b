import type { FC, PropsWithChildren, ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { IconTile, type IconName } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { FormScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

interface AuthFormProps {
  icon: IconName;
  title: string;
  subtitle: string;
  footer: ReactNode;
}

export const AuthForm: FC<PropsWithChildren<AuthFormProps>> = ({ icon, title, subtitle, footer, children }) => (
  <FormScreen header={<ScreenHeader />} footer={footer}>
    <IconTile icon={icon} size={56} />
    <Column gap="xs">
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      <AppText color="textSecondary">{subtitle}</AppText>
    </Column>
    {children}
  </FormScreen>
);
