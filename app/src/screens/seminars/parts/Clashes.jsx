import {useTranslation} from 'react-i18next';
import ExclamationTriangleIcon from 'react-native-heroicons/mini/ExclamationTriangleIcon';
import {clashesWith} from '@exhibition/rules/seminars';
import Tag from '../../../components/ui/Tag';

/** Names what is still to come in `agenda` at the same time as `entry`. */
export default function Clashes({entry, agenda}) {
  const {t} = useTranslation();
  const ahead = entry.isOver ? [] : agenda.filter(({isOver}) => !isOver);
  return clashesWith(entry, ahead).map(({id, title}) => (
    <Tag
      key={id}
      tone="warning"
      icon={ExclamationTriangleIcon}
      label={t('seminars.agenda.clash', {name: title})}
    />
  ));
}
