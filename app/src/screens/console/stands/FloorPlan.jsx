import {useCallback, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import BuildingStorefrontIcon from 'react-native-heroicons/outline/BuildingStorefrontIcon';
import {positionLabel} from '@exhibition/rules/hall';
import Banner from '../../../components/ui/Banner';
import QueryState from '../../../components/ui/QueryState';
import Select from '../../../components/ui/Select';
import Tag from '../../../components/ui/Tag';
import {toast} from '../../../components/ui/toast';
import useErrorText from '../../../hooks/useErrorText';
import {
  useAllStandsQuery,
  useMoveStandMutation,
} from '../../../store/consoleStands';
import {colors, radii, space} from '../../../theme';
import Page from '../parts/Page';
import Row from '../parts/Row';
import FloorCell from './FloorCell';
import HallSize from './HallSize';

// The largest hall has 160,000 cells, so it is drawn a section at a time.
const SECTION_SIDE = 40;

const range = (from, to, step = 1) =>
  Array.from(
    {length: Math.ceil((to - from) / step)},
    (_, index) => from + index * step,
  );

function sectionsOf({width, height}) {
  const spans = size =>
    range(0, size, SECTION_SIDE).map(from =>
      range(from, Math.min(size, from + SECTION_SIDE)),
    );
  return spans(height).flatMap(rows =>
    spans(width).map(columns => {
      const corner = at =>
        positionLabel({gridX: columns.at(at), gridY: rows.at(at)});
      return {
        value: corner(0),
        label: `${corner(0)} – ${corner(-1)}`,
        rows,
        columns,
      };
    }),
  );
}

function Floor({event, stands}) {
  const {t} = useTranslation('console');
  const {refusalText} = useErrorText();
  const [moveStand] = useMoveStandMutation();
  const [pickedId, setPickedId] = useState();
  const picked = stands.find(({id}) => id === pickedId);
  const [sectionName, setSectionName] = useState();
  const sections = sectionsOf(event.hallLayout);
  const section =
    sections.find(({value}) => value === sectionName) ?? sections[0];
  const standAt = new Map(stands.map(stand => [positionLabel(stand), stand]));

  // The cells keep one handler, so that they are not all drawn again.
  const latestPress = useRef();
  const press = useCallback((...args) => latestPress.current(...args), []);
  latestPress.current = (cell, stand) => {
    setPickedId(picked ? undefined : stand?.id);
    if (picked && picked !== stand) {
      moveStand({eventId: event.id, id: picked.id, cell})
        .unwrap()
        .then(
          () =>
            toast.success(
              t('stands.plan.moved', {
                name: picked.companyName,
                position: positionLabel(cell),
              }),
            ),
          error => toast.error(refusalText(error)),
        );
    }
  };

  return (
    <>
      <HallSize event={event} />
      <Select
        label={t('stands.plan.find')}
        value={picked?.id}
        options={stands.map(stand => ({
          value: stand.id,
          label: stand.companyName,
          description: positionLabel(stand),
        }))}
        onChange={setPickedId}
      />
      {sections.length > 1 && (
        <Select
          label={t('stands.plan.section')}
          value={section.value}
          options={sections}
          onChange={setSectionName}
        />
      )}
      <Banner
        message={
          picked
            ? t('stands.plan.place', {
                name: picked.companyName,
                position: positionLabel(picked),
              })
            : t('stands.plan.pick')
        }
        action={
          picked && {
            label: t('app:common.cancel'),
            onPress: () => setPickedId(undefined),
          }
        }
      />
      <Row>
        <Tag tone="brand" label={t('stands.list.published')} />
        <Tag tone="warning" label={t('stands.list.views.unpublished')} />
      </Row>
      {/* A map is not mirrored: it is the hall from above, with the entrance at the foot. */}
      <ScrollView
        horizontal
        dir="ltr"
        style={styles.floor}
        contentContainerStyle={styles.aisles}>
        <View style={styles.entrance}>
          <Tag label={t('stands.plan.entrance')} />
        </View>
        {section.rows.map(gridY => (
          <View key={gridY} style={styles.aisle}>
            {section.columns.map(gridX => {
              const stand = standAt.get(positionLabel({gridX, gridY}));
              return (
                <FloorCell
                  key={gridX}
                  gridX={gridX}
                  gridY={gridY}
                  stand={stand}
                  isPicked={Boolean(stand) && stand === picked}
                  onPress={press}
                />
              );
            })}
          </View>
        ))}
      </ScrollView>
    </>
  );
}

export default function FloorPlan({event}) {
  const {t} = useTranslation('console');
  const query = useAllStandsQuery(
    {eventId: event.id},
    {refetchOnMountOrArgChange: true},
  );
  return (
    <Page title={t('stands.plan.title')} intro={t('events.form.hallHint')}>
      <QueryState
        query={query}
        empty={{
          icon: BuildingStorefrontIcon,
          title: t('stands.list.empty'),
          hint: t('stands.list.emptyHint'),
        }}>
        {({items}) => <Floor event={event} stands={items} />}
      </QueryState>
    </Page>
  );
}

const styles = StyleSheet.create({
  floor: {
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  aisles: {flexDirection: 'column-reverse', gap: space.lg, padding: space.lg},
  aisle: {flexDirection: 'row', gap: space.sm},
  entrance: {alignSelf: 'center'},
});
