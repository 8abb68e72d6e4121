import {useFormikContext} from 'formik';
import Banner from './Banner';
import Button from './Button';
import {useFormContext} from './formContext';

export default function SubmitButton(props) {
  const {isSubmitting} = useFormikContext();
  const {submit, errorMessage} = useFormContext();
  return (
    <>
      {Boolean(errorMessage) && <Banner tone="danger" message={errorMessage} />}
      <Button busy={isSubmitting} onPress={submit} {...props} />
    </>
  );
}
