import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';

import { getDateParts } from '../../domain/calendarDate';
import { DEFAULT_LEAD_DAYS } from '../../domain/specialDates';
import { selectHasBirthday } from '../../store/dates/dateSelectors';
import { selectToday } from '../../store/device/deviceSelectors';
import { useAppDispatch, useAppStore } from '../../store/hooks';
import { createRecord, updateRecord } from '../../store/records/recordThunks';
import type { RootState } from '../../store/store';
import type { SpecialDate } from '../../types/api';
import { useRecordForm, type RecordForm } from '../records/useRecordForm';
import {
  createDateSchema,
  toDateFields,
  toDateValues,
  type DateValues,
} from './dateSchema';

export type InitialDateValues = Partial<Pick<DateValues, 'friendId' | 'kind'>>;

function createDefaultValues(
  state: RootState,
  { friendId = '', kind }: InitialDateValues,
): DateValues {
  const { month, day } = getDateParts(selectToday(state));
  return {
    friendId,
    kind: kind ?? (selectHasBirthday(state, friendId) ? 'other' : 'birthday'),
    label: '',
    month,
    day,
    yearText: '',
    leadDays: DEFAULT_LEAD_DAYS,
  };
}

export function useDateForm(
  specialDate: SpecialDate | undefined,
  initialValues: InitialDateValues = {},
): RecordForm<DateValues> {
  const dispatch = useAppDispatch();
  const { getState } = useAppStore();
  const [defaultValues] = useState(() =>
    createDefaultValues(getState(), initialValues),
  );

  return useRecordForm({
    resolver: zodResolver(createDateSchema(getState, specialDate)),
    values: specialDate ? toDateValues(specialDate) : defaultValues,
    saveValues: values =>
      specialDate
        ? dispatch(
            updateRecord('specialDate', specialDate.id, toDateFields(values)),
          )
        : dispatch(createRecord('specialDate', toDateFields(values))),
  });
}
