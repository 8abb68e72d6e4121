import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {localised} from '@exhibition/rules/languages';
import {TEXT_LIMITS} from '@exhibition/rules/limits';
import TranslatedFields from '../../../components/TranslatedFields';
import Card from '../../../components/ui/Card';
import FormField from '../../../components/ui/FormField';
import FormSelect from '../../../components/ui/FormSelect';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import {space} from '../../../theme';
import ColourField from './ColourField';
import FileField from './FileField';
import TemplateChoice from './TemplateChoice';

/** `stand` is the form as it would be shown. */
export default function StandFields({
  stand,
  categories,
  onLanguage,
  onBusyChange,
}) {
  const {t, i18n} = useTranslation();
  const {event} = useCurrentEvent();
  const field = name => ({name, label: t(`stands.editor.fields.${name}`)});
  return (
    <>
      <Card title={t('stands.editor.look')} style={styles.card}>
        <TemplateChoice {...field('template')} stand={stand} />
        <View style={styles.colours}>
          <ColourField {...field('colorPrimary')} shown={stand.colorPrimary} />
          <ColourField
            {...field('colorSecondary')}
            shown={stand.colorSecondary}
          />
        </View>
      </Card>
      <Card title={t('stands.editor.pictures')} style={styles.card}>
        <FileField
          {...field('logoUrl')}
          purpose="logo"
          hint={t('stands.editor.logoHint')}
          onBusyChange={onBusyChange}
        />
        <FileField
          {...field('bannerUrl')}
          purpose="banner"
          hint={t('stands.editor.bannerHint')}
          onBusyChange={onBusyChange}
        />
      </Card>
      <Card title={t('stands.editor.company')} style={styles.card}>
        <FormField {...field('companyName')} autoComplete="organization" />
        {categories.length > 0 && (
          <FormSelect
            {...field('category')}
            options={[
              {value: null, label: t('stands.editor.noCategory')},
              ...categories.map(category => ({
                value: category.id,
                label: localised(category, 'name', i18n.language),
              })),
            ]}
          />
        )}
        <FormField
          {...field('videoUrl')}
          kind="url"
          hint={t('stands.editor.videoHint')}
        />
        <TranslatedFields
          languages={event.languages}
          onLanguage={onLanguage}
          fields={[
            {
              ...field('description'),
              multiline: true,
              limit: TEXT_LIMITS.standDescription,
            },
          ]}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: {gap: space.lg},
  colours: {flexDirection: 'row', flexWrap: 'wrap', gap: space.xl},
});
