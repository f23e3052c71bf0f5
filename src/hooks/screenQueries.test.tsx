import { createNavigationContainerRef, NavigationContainer, StackActions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, render, waitFor } from '@testing-library/react-native';
import { createQueryClient } from '../services/queryClient';
import { usePagedQuery } from './usePagedQuery';

const Stack = createNativeStackNavigator();
const QUERY_KEY = ['items'];

class Item {
  name = '';
}

/** Renders a screen with one list, and waits for its first page. */
async function renderListScreen() {
  const queryClient = createQueryClient();
  queryClient.setQueryDefaults(QUERY_KEY, { gcTime: Infinity, staleTime: Infinity });
  const navigation = createNavigationContainerRef();
  const fetchPage = jest.fn(() =>
    Promise.resolve({ items: [{ name: 'first' }, { name: 'second' }], nextCursor: null }),
  );
  const renderedLists: (Item[] | undefined)[] = [];

  function ListScreen() {
    renderedLists.push(usePagedQuery(Item, { queryKey: QUERY_KEY, fetchPage }).data?.items);
    return null;
  }
  const OtherScreen = () => null;

  render(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="List" component={ListScreen} />
          <Stack.Screen name="Other" component={OtherScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>,
  );
  await waitFor(() => expect(renderedLists.at(-1)).toBeDefined());

  return {
    fetchPage,
    renderedLists,
    invalidateQueries: () => act(() => queryClient.invalidateQueries()),
    openOtherScreen: () => act(() => navigation.dispatch(StackActions.push('Other'))),
    goBack: () => act(() => navigation.goBack()),
  };
}

it('does not render a screen when another one covers it', async () => {
  const { renderedLists, openOtherScreen } = await renderListScreen();
  const expectedRenderCount = renderedLists.length;

  openOtherScreen();

  expect(renderedLists).toHaveLength(expectedRenderCount);
});

it('does not refetch the stale list of a covered screen', async () => {
  const { fetchPage, invalidateQueries, openOtherScreen } = await renderListScreen();
  openOtherScreen();

  await invalidateQueries();

  expect(fetchPage).toHaveBeenCalledTimes(1);
});

it('refetches a stale list when its screen regains focus', async () => {
  const { fetchPage, invalidateQueries, openOtherScreen, goBack } = await renderListScreen();
  openOtherScreen();
  await invalidateQueries();

  goBack();

  await waitFor(() => expect(fetchPage).toHaveBeenCalledTimes(2));
});

it('keeps the model of an item that a refetch left unchanged', async () => {
  const { fetchPage, renderedLists, invalidateQueries } = await renderListScreen();
  const expectedItem = renderedLists.at(-1)?.[0];
  fetchPage.mockResolvedValue({ items: [{ name: 'first' }, { name: 'renamed' }], nextCursor: null });

  await invalidateQueries();

  await waitFor(() => expect(renderedLists.at(-1)?.[1]?.name).toBe('renamed'));
  expect(renderedLists.at(-1)?.[0]).toBe(expectedItem);
});
