import { useRef, useState } from 'react';

import { useServices } from '../../../hooks/useServices';

function isOutcomeUnknown(error) {
  return ['network_error', 'timeout'].includes(error.code) || error.status >= 500;
}

/**
 * `saveRecord(values)` calls `update(record, values)`, or, when there is no `record`,
 * `create(values)` with the client-generated `recordId` as `id`.
 *
 * The server answers a replayed id with the first result. So when an attempt ended without an
 * answer and the values have changed since, the create is followed by an update.
 */
export function useSaveRecord(record, { create, update }) {
  const { random } = useServices();
  const [newId] = useState(() => random.createUuid());
  const unansweredAttempts = useRef([]);

  async function createRecord(values) {
    const attempt = JSON.stringify(values);
    let createdRecord;
    try {
      createdRecord = await create({ ...values, id: newId });
    } catch (error) {
      if (isOutcomeUnknown(error)) unansweredAttempts.current.push(attempt);
      throw error;
    }
    const mayBeOutdated = unansweredAttempts.current.some((earlier) => earlier !== attempt);
    return mayBeOutdated ? update(createdRecord, values) : createdRecord;
  }

  return {
    recordId: record?.id ?? newId,
    saveRecord: (values) => (record ? update(record, values) : createRecord(values)),
  };
}
