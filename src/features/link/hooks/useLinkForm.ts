import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { truncateText } from '../../../domain/text';
import { usePlatform } from '../../../services/ServicesContext';
import {
  linkFormSchema,
  type LinkFormValues,
  MAX_DEVICE_NAME_LENGTH,
} from '../linkForm';

/** Returns the form, with the phone's name as its initial device name. */
export function useLinkForm(): UseFormReturn<LinkFormValues> {
  const { device } = usePlatform();
  const form = useForm({
    resolver: zodResolver(linkFormSchema),
    defaultValues: { code: '', deviceName: '' },
  });
  const { getValues, setValue } = form;

  useEffect(() => {
    void device.getDeviceName().then(name => {
      if (getValues('deviceName') === '') {
        setValue('deviceName', truncateText(name, MAX_DEVICE_NAME_LENGTH));
      }
    });
  }, [device, getValues, setValue]);

  return form;
}
