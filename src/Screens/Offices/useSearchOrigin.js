import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import * as v from 'valibot';
import { useDevice } from '../../Context/DeviceContext';
import { zipSchema } from '../../Utils/inputSchemas';
import { requestRoundedPosition } from './geography';

/** Holds where the user searches from: a typed ZIP or the phone's position, whichever they gave last. */
export const useSearchOrigin = () => {
  const device = useDevice();
  const zipInputRef = useRef(null);
  const [origin, setOrigin] = useState(null);
  const [zipText, setZipText] = useState('');
  const [isZipInvalid, setIsZipInvalid] = useState(false);
  const positionRequest = useMutation({
    mutationFn: () => requestRoundedPosition(device),
  });

  // A complete ZIP searches at once, because a number pad may have no return key.
  const changeZipText = text => {
    // The reset also discards the result of a pending request.
    positionRequest.reset();
    setZipText(text);
    setIsZipInvalid(false);
    const { success, output } = v.safeParse(zipSchema, text);
    if (success && output !== origin?.zip) {
      setOrigin({ zip: output });
      Keyboard.dismiss();
    }
  };

  const submitZip = () => {
    changeZipText(zipText);
    if (v.safeParse(zipSchema, zipText).success) {
      Keyboard.dismiss();
    } else {
      setIsZipInvalid(true);
      zipInputRef.current.focus();
    }
  };

  const locate = () => {
    Keyboard.dismiss();
    setIsZipInvalid(false);
    positionRequest.mutate(undefined, {
      onSuccess: position => {
        setZipText('');
        setOrigin(position);
      },
      onError: () => zipInputRef.current.focus(),
    });
  };

  return {
    origin,
    zipInputRef,
    zipText,
    isZipInvalid,
    isLocating: positionRequest.isPending,
    locationError: positionRequest.error,
    changeZipText,
    submitZip,
    locate,
  };
};
