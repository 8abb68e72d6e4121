import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import useLeaveGuard from '../../../hooks/useLeaveGuard';

/** For a screen whose form has a photo: asks before changes are lost, and goes back once saved. */
export default function usePhotoForm() {
  const navigation = useNavigation();
  const [isDirty, setDirty] = useState(false);
  const [isUploading, setUploading] = useState(false);
  const [isSaved, setSaved] = useState(false);
  useLeaveGuard(!isSaved && (isDirty || isUploading));

  // Only after a render without the guard, which would otherwise ask about what was just saved.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return {
    setDirty,
    isUploading,
    setUploading,
    leaveSaved: () => setSaved(true),
  };
}
