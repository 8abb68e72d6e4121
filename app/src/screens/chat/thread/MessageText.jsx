import {StyleSheet} from 'react-native';
import {splitLinks} from '@exhibition/rules/messageLinks';
import Text from '../../../components/ui/Text';
import {outsideLinkProps} from '../../../platform/outsideLink';

export default function MessageText({text}) {
  return (
    <Text userText variant="input">
      {splitLinks(text).map(({text: part, url}, index) =>
        url ? (
          <Text
            key={index}
            userText
            variant="input"
            color="info"
            style={styles.link}
            {...outsideLinkProps(url)}>
            {part}
          </Text>
        ) : (
          part
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({link: {textDecorationLine: 'underline'}});
