import {ScrollView, StyleSheet, View} from 'react-native';
import Text from '../../../components/ui/Text';
import useWide from '../../../hooks/useWide';
import {colors, space} from '../../../theme';
import Row from './Row';

/** A page of the console. `actions` are nodes beside the title; `narrow` suits a form. */
export default function Page({title, intro, actions, narrow, children}) {
  const wide = useWide();
  return (
    <ScrollView
      role="main"
      tabIndex={0}
      style={styles.page}
      contentContainerStyle={wide ? styles.wideGutter : styles.gutter}>
      <View style={[styles.column, narrow && styles.narrow]}>
        <Row>
          <View style={styles.heading}>
            <Text variant="title" heading={1}>
              {title}
            </Text>
            {Boolean(intro) && <Text color="muted">{intro}</Text>}
          </View>
          {actions}
        </Row>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1, backgroundColor: colors.page},
  gutter: {padding: space.lg},
  wideGutter: {padding: space.xxxl},
  column: {width: '100%', maxWidth: 1200, gap: space.xl},
  narrow: {maxWidth: 800},
  heading: {flexGrow: 1, flexShrink: 1, flexBasis: 280, gap: space.xs},
});
