import type { ReactElement } from 'react';

import DateForm from '../components/dates/DateForm';
import RecordNotFound from '../components/records/RecordNotFound';
import { useLastRecord } from '../components/records/useLastRecord';
import type { RootStackScreenProps } from '../types/navigation';

export default function DateEditScreen({
  route,
}: RootStackScreenProps<'DateEdit'>): ReactElement {
  const { specialDateId, ...initialValues } = route.params;
  const { record, isDeleted } = useLastRecord('specialDate', specialDateId);

  if (!specialDateId) {
    return <DateForm initialValues={initialValues} />;
  }
  if (!record) {
    return <RecordNotFound />;
  }
  return <DateForm specialDate={record} isDeleted={isDeleted} />;
}
