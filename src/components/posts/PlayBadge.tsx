import type { FC } from 'react';
import { RADII } from '../../constants';
import { useThemeColors } from '../../hooks/useTheme';
import { Icon } from '../Icon';
import { Column } from '../Layout';

/** Marks a video that is not playing. The enclosing control starts it. */
export const PlayBadge: FC<{ size?: number }> = ({ size = 64 }) => (
  <Column
    align="center"
    justify="center"
    style={{
      width: size,
      height: size,
      paddingLeft: size / 16,
      borderRadius: RADII.pill,
      backgroundColor: useThemeColors().scrim,
    }}
  >
    <Icon name="play" size={size / 2} color="onGradient" />
  </Column>
);
