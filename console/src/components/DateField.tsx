import '@mantine/dates/styles.layer.css';
import 'dayjs/locale/ko';
import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import { DatePickerInput, type DatePickerInputProps } from '@mantine/dates';
import { type ReactElement, useId } from 'react';
import { useTranslation } from 'react-i18next';
import type { IsoDate } from '../../../src/domain/time/types';
import { useFormatter } from '../../../src/i18n/FormatterContext';

interface DateFieldProps extends Pick<
  DatePickerInputProps,
  'label' | 'aria-label' | 'miw'
> {
  value: IsoDate;
  onChange: (date: IsoDate) => void;
}

export function DateField({
  onChange,
  ...props
}: DateFieldProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { formatDate } = useFormatter();
  const popoverId = useId();
  return (
    <DatePickerInput
      {...props}
      // The popover takes its accessible name from the element with this id.
      id={`${popoverId}-target`}
      size="md"
      locale={i18n.language}
      highlightToday
      hideOutsideDates
      monthLabelFormat={t('board.monthPattern')}
      weekendDays={[]}
      leftSection={<FontAwesomeIcon icon={faCalendarDay} />}
      leftSectionPointerEvents="none"
      popoverProps={{ id: popoverId, shadow: 'md', position: 'bottom' }}
      ariaLabels={t('board.calendar', { returnObjects: true })}
      valueFormatter={() => formatDate(props.value)}
      onChange={date => date && onChange(date)}
    />
  );
}
