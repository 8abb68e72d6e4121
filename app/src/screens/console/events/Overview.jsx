import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ArrowTopRightOnSquareIcon from 'react-native-heroicons/outline/ArrowTopRightOnSquareIcon';
import BuildingStorefrontIcon from 'react-native-heroicons/outline/BuildingStorefrontIcon';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import KeyIcon from 'react-native-heroicons/outline/KeyIcon';
import LockOpenIcon from 'react-native-heroicons/outline/LockOpenIcon';
import UsersIcon from 'react-native-heroicons/outline/UsersIcon';
import {MINUTE} from '@exhibition/rules/time';
import Button from '../../../components/ui/Button';
import Card from '../../../components/ui/Card';
import IconDisc from '../../../components/ui/IconDisc';
import QueryState from '../../../components/ui/QueryState';
import Text from '../../../components/ui/Text';
import useTime from '../../../hooks/useTime';
import {useInvitationSummaryQuery} from '../../../store/consoleInvitations';
import {useAllStandsQuery} from '../../../store/consoleStands';
import {colors, space} from '../../../theme';
import Figure from '../parts/Figure';
import Page from '../parts/Page';
import Row from '../parts/Row';
import Attention from './Attention';
import EventDates from './EventDates';
import OpenOrClose from './OpenOrClose';
import Phase, {usePhase} from './Phase';

// People sign in and publish while the page is open.
const KEPT_FRESH = {pollingInterval: MINUTE, refetchOnMountOrArgChange: true};

const openHall = event => window.open(`/events/${event.id}/hall`);

function Step({step: {name, icon, isDone, onPress}, isNext}) {
  const {t} = useTranslation('console');
  const title = t(`events.steps.${name}.title`);
  return (
    <View role="listitem" style={styles.step}>
      <Row>
        <IconDisc
          size={44}
          icon={isDone ? CheckIcon : icon}
          tone={isDone ? 'success' : 'brand'}
        />
        <View style={styles.words}>
          <Text
            variant="rowTitle"
            aria-label={
              isDone ? t('events.steps.done', {step: title}) : undefined
            }>
            {title}
          </Text>
          <Text color="muted">{t(`events.steps.${name}.hint`)}</Text>
        </View>
        <Button
          compact
          variant={isNext ? 'primary' : 'tonal'}
          label={t(`events.steps.${name}.action`)}
          onPress={onPress}
        />
      </Row>
    </View>
  );
}

function Progress({event, summary: {sent, accepted, withoutCredentials}}) {
  const {t} = useTranslation('console');
  const navigation = useNavigation();
  const phase = usePhase(event);
  const stands =
    useAllStandsQuery({eventId: event.id}, KEPT_FRESH).data?.items ?? [];
  const invited = sent + accepted;
  // The organiser's own invitation does not count.
  const hasInvited = invited > 1;
  const open = page => () => navigation.navigate(page, {eventId: event.id});

  const steps = [
    {
      name: 'invite',
      icon: UsersIcon,
      isDone: hasInvited,
      onPress: open('Import'),
    },
    {
      name: 'credentials',
      icon: KeyIcon,
      isDone: hasInvited && withoutCredentials === 0,
      onPress: open('Credentials'),
    },
    {
      name: 'stands',
      icon: BuildingStorefrontIcon,
      isDone: stands.some(stand => stand.published),
      onPress: () => openHall(event),
    },
    {
      name: 'open',
      icon: LockOpenIcon,
      isDone: phase !== 'draft',
      onPress: open('EventSettings'),
    },
  ];
  const next = steps.find(step => !step.isDone);

  return (
    <>
      <Row share={100}>
        <Figure label={t('events.overview.invited')} value={invited} />
        <Figure
          label={t('events.overview.waiting')}
          value={withoutCredentials}
        />
        <Figure label={t('events.overview.entered')} value={accepted} />
      </Row>
      {stands.length > 0 && <Attention eventId={event.id} stands={stands} />}
      <Card title={t('events.steps.title')}>
        <View role="list">
          {steps.map(step => (
            <Step key={step.name} step={step} isNext={step === next} />
          ))}
        </View>
      </Card>
    </>
  );
}

export default function Overview({event}) {
  const {t} = useTranslation('console');
  const time = useTime(event.timezone);
  const phase = usePhase(event);
  const summary = useInvitationSummaryQuery({eventId: event.id}, KEPT_FRESH);

  return (
    <Page
      title={event.name}
      intro={t(`events.phase.${phase}.meaning`, {
        opens: time.formatWithZone(event.opensAt),
      })}
      actions={
        <>
          <OpenOrClose event={event} phase={phase} />
          <Button
            variant="secondary"
            icon={ArrowTopRightOnSquareIcon}
            label={t('events.overview.hall')}
            onPress={() => openHall(event)}
          />
        </>
      }>
      <Row>
        <Phase event={event} />
        <EventDates event={event} />
      </Row>
      <QueryState query={summary} skeleton="rows" isEmpty={() => false}>
        {counts => <Progress event={event} summary={counts} />}
      </QueryState>
    </Page>
  );
}

const styles = StyleSheet.create({
  step: {
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  words: {flexGrow: 1, flexShrink: 1, flexBasis: 220},
});
