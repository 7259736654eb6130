import { useForm } from 'react-hook-form';

import { getNextFieldProps } from '../../components/CredentialFields';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { api } from '../../store/api';
import { requireText } from '../../utils/formRules';
import { ClosePaneButton } from './editors/ClosePaneButton';
import { ConfirmedAction } from './editors/ConfirmedAction';
import { EditorFooter } from './editors/EditorFooter';
import { KEEP_EDITS, MAX_NAME_LENGTH, requireInteger } from './editors/formValues';
import { LoadingScreen } from './editors/LoadingScreen';
import { useEditor } from './editors/useEditor';
import { useSaveRecord } from './editors/useSaveRecord';

const MAX_SEAT_COUNT = 90;

export default function BusEditorScreen({ route }) {
  const { busId, companyId } = route.params ?? {};
  const query = api.useGetBusQuery({ busId }, { skip: !busId });
  if (busId && !query.currentData) return <LoadingScreen title="Edit bus" query={query} />;
  return <BusForm key={busId} bus={query.currentData} companyId={companyId} />;
}

function BusForm({ bus, companyId }) {
  const [createBus] = api.useCreateBusMutation();
  const [updateBus] = api.useUpdateBusMutation();
  const [deleteBus] = api.useDeleteBusMutation();
  const form = useForm({
    values: { plate: bus?.plate ?? '', model: bus?.model ?? '', seats: String(bus?.seats ?? '') },
    resetOptions: KEEP_EDITS,
  });
  const { saveRecord } = useSaveRecord(bus, {
    create: (body) => createBus({ body: { ...body, company_id: companyId } }).unwrap(),
    update: ({ id }, body) => updateBus({ busId: id, body }).unwrap(),
  });
  const editor = useEditor(form, async (values) => {
    await saveRecord({ ...values, seats: Number(values.seats) });
    return { message: 'Bus saved' };
  });

  async function removeBus() {
    await deleteBus({ busId: bus.id }).unwrap();
    editor.close({ message: 'Bus deleted' });
  }

  return (
    <Screen
      title={bus ? 'Edit bus' : 'New bus'}
      caption={bus?.plate}
      actions={<ClosePaneButton />}
      layout="form"
      footer={<EditorFooter submission={editor} label="Save bus" />}
    >
      <FormTextField
        control={form.control}
        name="plate"
        label="Plate"
        placeholder="As on the number plate"
        rules={requireText('Enter the plate', 20)}
        autoCapitalize="characters"
        autoCorrect={false}
        {...getNextFieldProps(form, 'model')}
      />
      <FormTextField
        control={form.control}
        name="model"
        label="Model"
        placeholder="Make and model"
        rules={requireText('Enter the model', MAX_NAME_LENGTH)}
        autoCapitalize="words"
        {...getNextFieldProps(form, 'seats')}
      />
      <FormTextField
        control={form.control}
        name="seats"
        label="Seats"
        hint={`Passenger seats, from 1 to ${MAX_SEAT_COUNT}`}
        rules={requireInteger(1, MAX_SEAT_COUNT)}
        inputMode="numeric"
      />
      {bus && (
        <ConfirmedAction
          label="Delete bus"
          icon="trash-outline"
          confirmation={{
            title: `Delete ${bus.plate}?`,
            message: 'It can no longer be put on trips. Past trips keep it in their history.',
          }}
          onConfirm={removeBus}
        />
      )}
    </Screen>
  );
}
