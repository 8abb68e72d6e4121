import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {STAND_LIMITS, newCategoryInput} from '@exhibition/rules/stands';
import Conflicts from '../../../components/Conflicts';
import SharedForm from '../../../components/SharedForm';
import TranslatedFields from '../../../components/TranslatedFields';
import Sheet from '../../../components/ui/Sheet';
import SubmitButton from '../../../components/ui/SubmitButton';
import useLeaveGuard from '../../../hooks/useLeaveGuard';
import {useSaveCategoryMutation} from '../../../store/consoleStands';

const valuesOf = ({name = '', translations = {}}) => ({name, translations});

/** Changes `category`, or adds one if it has no `id`. */
export default function CategorySheet({event, category, reread, onClose}) {
  const {t} = useTranslation('console');
  const [save] = useSaveCategoryMutation();
  const [isDirty, setDirty] = useState(false);
  const unlessTyping = useLeaveGuard(isDirty);
  const label = t('stands.categories.name');
  return (
    <Sheet
      visible
      onClose={() => unlessTyping(onClose)}
      title={t(
        category.id ? 'stands.categories.edit' : 'stands.categories.add',
      )}>
      <SharedForm
        schema={newCategoryInput}
        record={category}
        valuesOf={valuesOf}
        write={data =>
          save({eventId: event.id, id: category.id, data}).unwrap()
        }
        reread={reread}
        onDirtyChange={setDirty}
        onSaved={onClose}>
        {form => (
          <>
            <TranslatedFields
              languages={event.languages}
              fields={[
                {
                  name: 'name',
                  label,
                  limit: STAND_LIMITS.categoryName,
                  submits: true,
                },
              ]}
            />
            <Conflicts {...form} labelOf={() => label} />
            <SubmitButton
              label={t(category.id ? 'common.save' : 'stands.categories.add')}
            />
          </>
        )}
      </SharedForm>
    </Sheet>
  );
}
