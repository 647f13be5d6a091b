import { openBrowserAsync } from 'expo-web-browser';
import { find as findLinks } from 'linkifyjs';
import { Fragment, useMemo, type FC } from 'react';
import { Text } from 'react-native';
import { FONTS } from '../constants';
import { usePushScreen } from '../hooks/useAppNavigation';
import { useThemeColors } from '../hooks/useTheme';
import { showToast } from '../stores/toastStore';
import { AppText, type AppTextProps } from './AppText';

interface Link {
  start: number;
  end: number;
  judgmentId?: string | null;
  href?: string;
}

interface LinkedTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
  citationLinks?: Link[];
}

function mergeLinks(text: string, citationLinks: Link[] = []): Link[] {
  const webLinks = findLinks(text, 'url', { defaultProtocol: 'https' }).filter((link) =>
    /^(https?:\/\/|www\.)/i.test(link.value),
  );
  const isOutsideWebLinks = (link: Link): boolean =>
    webLinks.every(({ start, end }) => link.end <= start || link.start >= end);
  return [...webLinks, ...citationLinks.filter(isOutsideWebLinks)].sort((first, second) => first.start - second.start);
}

/** A member's text, with its web addresses and citations as links. */
export const LinkedText: FC<LinkedTextProps> = ({ text, citationLinks, ...props }) => {
  const colors = useThemeColors();
  const pushScreen = usePushScreen();
  const links = useMemo(() => mergeLinks(text, citationLinks), [text, citationLinks]);

  function openLink({ href, judgmentId }: Link): void {
    if (href) {
      void openBrowserAsync(href);
    } else if (judgmentId) {
      pushScreen('Judgment', { judgmentId });
    } else {
      showToast({ kind: 'info', message: 'Not found in this library' });
    }
  }

  const linkStyle = { color: colors[props.color ?? 'primary'], fontFamily: FONTS.semiBold };
  const unmatchedStyle = { textDecorationLine: 'underline', textDecorationStyle: 'dotted' } as const;
  return (
    <AppText {...props}>
      {links.map((link, index) => (
        <Fragment key={link.start}>
          {text.slice(links[index - 1]?.end, link.start)}
          <Text
            role="link"
            onPress={() => openLink(link)}
            style={link.judgmentId === null ? unmatchedStyle : linkStyle}
          >
            {text.slice(link.start, link.end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(links.at(-1)?.end)}
    </AppText>
  );
};
