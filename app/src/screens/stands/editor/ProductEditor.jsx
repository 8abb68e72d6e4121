import {useTranslation} from 'react-i18next';
import {TEXT_LIMITS} from '@exhibition/rules/limits';
import {newProductInput} from '@exhibition/rules/stands';
import DayField from '../../../components/DayField';
import TranslatedFields from '../../../components/TranslatedFields';
import SwitchRow from '../../../components/ui/SwitchRow';
import useFormField from '../../../components/ui/useFormField';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import FileField from './FileField';
import ItemEditor from './ItemEditor';

const BLANK = {
  name: '',
  description: '',
  imageUrl: null,
  isNew: false,
  launchDate: null,
  translations: {},
};

function ProductFields({onBusyChange}) {
  const {t} = useTranslation();
  const {event} = useCurrentEvent();
  const isNew = useFormField('isNew');
  const launchDate = useFormField('launchDate');
  const field = name => ({name, label: t(`stands.editor.fields.${name}`)});
  return (
    <>
      <TranslatedFields
        languages={event.languages}
        fields={[
          {...field('name'), limit: TEXT_LIMITS.productName},
          {
            ...field('description'),
            multiline: true,
            limit: TEXT_LIMITS.productDescription,
          },
        ]}
      />
      <FileField
        {...field('imageUrl')}
        purpose="product"
        onBusyChange={onBusyChange}
      />
      <SwitchRow
        label={t('stands.editor.fields.isNew')}
        description={t('stands.editor.products.newHint')}
        checked={isNew.value}
        onChange={isNew.onChange}
      />
      <DayField
        {...launchDate}
        label={t('stands.editor.fields.launchDate')}
        hint={t('stands.editor.products.launchHint')}
      />
    </>
  );
}

export default function ProductEditor({route}) {
  return (
    <ItemEditor
      list="products"
      id={route.params?.id}
      schema={newProductInput}
      blank={BLANK}
      Fields={ProductFields}
    />
  );
}
