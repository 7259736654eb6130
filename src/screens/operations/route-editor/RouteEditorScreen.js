import { useEffect, useEffectEvent } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { FormTextField } from '../../../components/FormTextField';
import { readableColumnStyle, Screen } from '../../../components/Screen';
import { api } from '../../../store/api';
import { requireText } from '../../../utils/formRules';
import { ClosePaneButton } from '../editors/ClosePaneButton';
import { ConfirmedAction } from '../editors/ConfirmedAction';
import { EditorFooter } from '../editors/EditorFooter';
import { MAX_NAME_LENGTH } from '../editors/formValues';
import { LoadingScreen } from '../editors/LoadingScreen';
import { useEditor } from '../editors/useEditor';
import { useSaveRecord } from '../editors/useSaveRecord';
import { StopList } from './StopList';
import { toStopValues } from './stopRules';

export default function RouteEditorScreen({ route: { params } }) {
  const { routeId, companyId } = params ?? {};
  const query = api.useGetRouteQuery({ routeId }, { skip: !routeId });
  if (routeId && !query.currentData) return <LoadingScreen title="Edit route" query={query} />;
  return <RouteForm key={routeId} route={query.currentData} companyId={companyId} />;
}

function toRouteValues(route) {
  return { name: route?.name ?? '', stops: route?.stops.map(toStopValues) ?? [] };
}

function RouteForm({ route, companyId }) {
  const [createRoute] = api.useCreateRouteMutation();
  const [updateRoute] = api.useUpdateRouteMutation();
  const [deleteRoute] = api.useDeleteRouteMutation();
  const form = useForm({ defaultValues: toRouteValues(route) });
  const { reset, formState } = form;
  const { errors, isDirty, defaultValues } = formState;

  const stops = useWatch({ control: form.control, name: 'stops' });
  const hasEditedStops = JSON.stringify(stops) !== JSON.stringify(defaultValues.stops);

  // Two lists of stops cannot be merged, so the form follows the server only until it is edited.
  const showSavedRoute = useEffectEvent(() => !isDirty && reset(toRouteValues(route)));
  useEffect(() => {
    showSavedRoute();
  }, [route]);

  const { saveRecord } = useSaveRecord(route, {
    create: (body) => createRoute({ body: { ...body, company_id: companyId } }).unwrap(),
    update: ({ id }, body) => updateRoute({ routeId: id, body }).unwrap(),
  });
  const editor = useEditor(form, async ({ name }) => {
    await saveRecord(route && !hasEditedStops ? { name } : { name, stops });
    return { message: 'Route saved' };
  });

  async function removeRoute() {
    await deleteRoute({ routeId: route.id }).unwrap();
    editor.close({ message: 'Route deleted' });
  }

  // The list may be scrolled far from the field at fault, so the footer repeats its error.
  const fieldError = errors.stops?.root?.message ?? errors.stops?.message ?? errors.name?.message;

  return (
    <Screen
      title={route ? 'Edit route' : 'New route'}
      caption={route?.name}
      actions={<ClosePaneButton />}
      layout="fixed"
      contentStyle={readableColumnStyle}
      footer={
        <EditorFooter
          submission={editor}
          error={fieldError}
          label="Save route"
          warning={
            route &&
            hasEditedStops &&
            'Scheduled trips get these stops, and their captains are notified.'
          }
        />
      }
    >
      <StopList
        control={form.control}
        header={
          <FormTextField
            control={form.control}
            name="name"
            label="Route name"
            placeholder="From – To"
            rules={requireText('Enter the route’s name', MAX_NAME_LENGTH)}
            autoCapitalize="words"
          />
        }
        footer={
          route && (
            <ConfirmedAction
              label="Delete route"
              icon="trash-outline"
              confirmation={{
                title: `Delete ${route.name}?`,
                message: 'It can no longer be used for trips. Past trips keep their stops.',
              }}
              onConfirm={removeRoute}
            />
          )
        }
      />
    </Screen>
  );
}
