import useFormField from '../../../components/ui/useFormField';
import UploadField from '../../../components/UploadField';

/** An `UploadField` bound to the form around it. */
export default function FileField({name, ...props}) {
  return <UploadField {...useFormField(name)} {...props} />;
}
