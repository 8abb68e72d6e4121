import {useLinkProps} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import ArrowRightOnRectangleIcon from 'react-native-heroicons/outline/ArrowRightOnRectangleIcon';
import LanguageIcon from 'react-native-heroicons/outline/LanguageIcon';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import {LANGUAGE_NAMES} from '@exhibition/rules/languages';
import Icon from '../../components/ui/Icon';
import IconButton from '../../components/ui/IconButton';
import Tappable from '../../components/ui/Tappable';
import Text from '../../components/ui/Text';
import useSession from '../../hooks/useSession';
import {colors, radii, space} from '../../theme';
import LanguageSheet from '../accounts/LanguageSheet';
import {passwordScreen} from '../accounts/screens';
import useSignOut from '../accounts/useSignOut';
import {PAGES, fromApp, isOpenTo} from './pages';

function Item({icon, label, isCurrent, style, ...props}) {
  const color = isCurrent ? 'primary' : 'onPrimary';
  return (
    <Tappable
      onNavy
      aria-current={isCurrent ? 'page' : undefined}
      style={[styles.item, isCurrent && styles.current, style]}
      {...props}>
      <Icon icon={icon} color={colors[color]} />
      <Text
        color={color}
        weight={600}
        maxFontSizeMultiplier={1.5}
        style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

function PageLink({As = Item, screen, params, onFollow, ...props}) {
  const link = useLinkProps({screen, params});
  function follow(press) {
    link.onPress(press);
    onFollow();
  }
  return <As {...props} {...link} onPress={follow} />;
}

function Group({title, style, children}) {
  return (
    <View style={[styles.group, style]}>
      {title && (
        <Text
          variant="pill"
          color="onPrimaryMuted"
          userText
          numberOfLines={2}
          style={styles.title}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

export default function SideBar({current, event, onFollow}) {
  const {t, i18n} = useTranslation('console');
  const {user} = useSession();
  const signOut = useSignOut();
  const [isChoosing, setChoosing] = useState(false);
  const listed = PAGES.filter(isOpenTo(user)).filter(page => page.icon);

  const link = ({name, title, icon, inEvent}) => (
    <PageLink
      key={name}
      screen={name}
      params={inEvent ? {eventId: event.id} : undefined}
      label={t(title)}
      icon={icon}
      isCurrent={name === current}
      onFollow={onFollow}
    />
  );

  return (
    <View role="navigation" aria-label={t('common.console')} style={styles.bar}>
      <ScrollView contentContainerStyle={styles.pages}>
        <Text variant="subheading" color="onPrimary" style={styles.title}>
          {t('common.console')}
        </Text>
        <Group>{listed.filter(page => !page.inEvent).map(link)}</Group>
        {event && (
          <Group title={event.name} style={styles.ruled}>
            {listed.filter(page => page.inEvent).map(link)}
          </Group>
        )}
      </ScrollView>
      {/* Outside the scrolling pages, so that it is in view at any height. */}
      <Group title={user.email} style={[styles.ruled, styles.foot]}>
        <View style={styles.account}>
          <Item
            icon={ArrowRightOnRectangleIcon}
            label={t('app:accounts.signOut')}
            onPress={signOut}
            style={styles.signOut}
          />
          <View style={styles.tools}>
            <IconButton
              variant="onNavy"
              icon={LanguageIcon}
              label={t('common.languageNamed', {
                language: LANGUAGE_NAMES[i18n.language],
              })}
              onPress={() => setChoosing(true)}
            />
            <PageLink
              As={IconButton}
              variant={current === passwordScreen.name ? 'tonal' : 'onNavy'}
              screen={passwordScreen.name}
              icon={LockClosedIcon}
              label={t(fromApp(passwordScreen).title)}
              onFollow={onFollow}
            />
          </View>
        </View>
      </Group>
      <LanguageSheet visible={isChoosing} onClose={() => setChoosing(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flex: 1, backgroundColor: colors.primary},
  pages: {
    padding: space.md,
    paddingTop: space.xl,
    gap: space.md,
  },
  group: {gap: 2},
  ruled: {
    borderTopWidth: 1,
    borderTopColor: colors.raised,
    paddingTop: space.md,
  },
  foot: {padding: space.md},
  account: {flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs},
  signOut: {flexGrow: 1, maxWidth: '100%', paddingEnd: space.xs},
  tools: {flexDirection: 'row', gap: space.xs},
  title: {paddingHorizontal: space.md, marginBottom: space.xs},
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 44,
    paddingHorizontal: space.md,
    borderRadius: radii.md,
  },
  current: {backgroundColor: colors.surface},
  label: {flexShrink: 1},
});
