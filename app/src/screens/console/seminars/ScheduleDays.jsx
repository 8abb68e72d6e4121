import {Fragment, useState} from 'react';
import {StyleSheet} from 'react-native';
import Text from '../../../components/ui/Text';
import useTime from '../../../hooks/useTime';
import {space} from '../../../theme';
import {byDay} from '../../seminars/schedule/days';
import Pager from '../parts/Pager';
import Table from '../parts/Table';
import usePaging from '../parts/usePaging';

const PAGE_SIZE = 25;

/**
 * A page of `seminars` with a table for each day. It opens on the first that has not ended, and
 * turns to the one that was last `saved`, whose time may have put it on another page.
 */
export default function ScheduleDays({seminars, saved, columns, zone}) {
  const time = useTime(zone);
  const {rows, pager, turnTo} = usePaging(
    seminars,
    PAGE_SIZE,
    seminars.findIndex(({state}) => state !== 'ended'),
  );

  const [turnedTo, setTurnedTo] = useState();
  const savedIndex = seminars.findIndex(
    ({id, version}) => id === saved?.id && version >= saved.version,
  );
  if (savedIndex >= 0 && saved !== turnedTo) {
    setTurnedTo(saved);
    turnTo(savedIndex);
  }

  return (
    <>
      {seminars.length > PAGE_SIZE && <Pager {...pager} />}
      {byDay(rows, time.dayOf).map(({day, entries}) => (
        <Fragment key={day}>
          <Text heading={2} variant="subheading" style={styles.day}>
            {time.formatDate(day, 'longDate')}
          </Text>
          <Table
            label={time.formatDate(day, 'longDate')}
            columns={columns}
            rows={entries}
          />
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({day: {marginBottom: -space.md}});
