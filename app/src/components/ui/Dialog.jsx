import DialogBox from './DialogBox';
import Notices from './Notices';

export default function Dialog({visible, ...props}) {
  return visible ? <DialogBox above={<Notices inModal />} {...props} /> : null;
}
