// EmptyState props for a company that has none of a record yet.

export const NO_BUSES = {
  icon: 'bus-outline',
  title: 'No buses yet',
  message: 'Every trip needs a bus. Its seats make the seat map.',
  actionLabel: 'Add a bus',
};

export const NO_ROUTES = {
  icon: 'trail-sign-outline',
  title: 'No routes yet',
  message: 'List the stops in order, or import them from a file.',
  actionLabel: 'Add a route',
};

export const NO_COMPANIES = {
  icon: 'business-outline',
  title: 'No companies yet',
  message: 'Create a company, then give its code to the people who work there.',
  actionLabel: 'Create a company',
};

export function getNoMatchesState(search) {
  return {
    icon: 'search-outline',
    title: `Nothing found for “${search}”`,
    message: 'Check the spelling, or try fewer words.',
  };
}
