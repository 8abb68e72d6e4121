import Select from './Select';
import useFormField from './useFormField';

export default function FormSelect({name, ...props}) {
  return <Select {...useFormField(name)} {...props} />;
}
