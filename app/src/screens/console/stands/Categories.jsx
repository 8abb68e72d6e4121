import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import PencilIcon from 'react-native-heroicons/outline/PencilIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import TagIcon from 'react-native-heroicons/outline/TagIcon';
import {LANGUAGE_NAMES} from '@exhibition/rules/languages';
import {STAND_LIMITS} from '@exhibition/rules/stands';
import Banner from '../../../components/ui/Banner';
import Button from '../../../components/ui/Button';
import IconButton from '../../../components/ui/IconButton';
import QueryState from '../../../components/ui/QueryState';
import Tag from '../../../components/ui/Tag';
import {useDeleteCategoryMutation} from '../../../store/consoleStands';
import {useCategoriesQuery} from '../../../store/standEditor';
import DeleteButton from '../parts/DeleteButton';
import Page from '../parts/Page';
import Row from '../parts/Row';
import Table from '../parts/Table';
import CategorySheet from './CategorySheet';

export default function Categories({event}) {
  const {t} = useTranslation('console');
  const eventId = event.id;
  const query = useCategoriesQuery({eventId});
  const [deleteCategory] = useDeleteCategoryMutation();
  const [opened, setOpened] = useState(null);
  const [main, ...others] = event.languages;
  const latestIn = list =>
    list?.items.find(({id}) => id === opened.id) ?? opened;
  const max = STAND_LIMITS.categories;
  const isFull = query.data?.items.length >= max;

  const columns = [
    {key: 'name', title: LANGUAGE_NAMES[main]},
    ...others.map(tag => ({
      key: tag,
      title: LANGUAGE_NAMES[tag],
      render: ({translations}) =>
        translations[tag]?.name ?? (
          <Tag tone="warning" label={t('stands.categories.missing')} />
        ),
    })),
    {
      key: 'actions',
      title: t('common.actions'),
      width: 100,
      render: category => (
        <Row>
          <IconButton
            icon={PencilIcon}
            label={t('stands.categories.editNamed', {name: category.name})}
            onPress={() => setOpened(category)}
          />
          <DeleteButton
            name={category.name}
            effect={t('stands.categories.deleteEffect')}
            onDelete={() => deleteCategory({eventId, id: category.id})}
          />
        </Row>
      ),
    },
  ];

  return (
    <Page
      title={t('stands.categories.title')}
      intro={t('stands.categories.intro')}
      actions={
        <Button
          compact
          icon={PlusIcon}
          label={t('stands.categories.add')}
          disabled={isFull}
          onPress={() => setOpened({})}
        />
      }>
      {isFull && <Banner message={t('stands.categories.full', {max})} />}
      <QueryState
        query={query}
        empty={{
          icon: TagIcon,
          title: t('stands.categories.empty'),
          hint: t('stands.categories.emptyHint'),
        }}>
        {({items}) => (
          <Table
            label={t('stands.categories.title')}
            columns={columns}
            rows={items}
          />
        )}
      </QueryState>
      {opened && (
        <CategorySheet
          event={event}
          category={latestIn(query.data)}
          reread={() => query.refetch().unwrap().then(latestIn)}
          onClose={() => setOpened(null)}
        />
      )}
    </Page>
  );
}
