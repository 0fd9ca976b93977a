import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { buildArticle, buildEvent, buildListing } from '@/test-utils/factories';
import { serveListings } from '@/test-utils/fakeListings';
import { renderApp } from '@/test-utils/renderApp';
import { storeFavourite } from '@/test-utils/storedData';
import { createTestPhone } from '@/test-utils/testPhone';

const ROUTES = [
  '/',
  '/event/jazz',
  '/radar',
  '/search',
  '/news',
  '/article/tram',
  '/feed',
  '/feed?segment=saved',
  '/sign-in',
  '/report?targetType=event&targetId=jazz',
  '/housing',
  '/listing/flat',
  '/settings',
  '/settings/privacy',
];

async function findTapTargets(url: string) {
  const phone = createTestPhone();
  const article = buildArticle({ id: 'tram' });
  phone.server.events = [
    buildEvent({
      id: 'jazz',
      isHighlight: true,
      isFree: true,
      startsAt: '2027-05-12T19:00:00+02:00',
      ticketUrl: 'https://example.org',
    }),
  ];
  phone.server.on('GET /news', () => ({ results: [article], nextPageUrl: null }));
  phone.server.on('GET /news/:id', () => article);
  phone.server.on('GET /posts', () => ({ results: [], nextPageUrl: null }));
  serveListings(phone, [buildListing({ id: 'flat' })]);
  storeFavourite(phone, { itemType: 'event', snapshot: phone.server.events[0] });
  await renderApp(phone, { url });
  return screen.root.findAll(
    (node) =>
      typeof node.type === 'string' && node.props.onClick !== undefined && node.props.accessible,
  );
}

/** A lower bound: the tallest declared height within `node`, or that of a text line with its margins. */
function getMinHeight(node) {
  const style = StyleSheet.flatten(node.props.style) ?? {};
  const lineHeight = (style.lineHeight ?? 0) + 2 * (style.marginVertical ?? 0);
  const childHeights = node.children.filter((child) => typeof child !== 'string').map(getMinHeight);
  const heights = [style.height, style.minHeight, lineHeight, ...childHeights];
  return Math.max(...heights.filter((height) => typeof height === 'number'));
}

function getRole({ props }) {
  return props.accessibilityRole ?? props.role;
}

function getLabel({ props }) {
  return props.accessibilityLabel ?? props['aria-label'];
}

describe.each(ROUTES)('on %s', (url) => {
  test('every tap target has a role and a label', async () => {
    const targets = await findTapTargets(url);

    expect(targets.length).toBeGreaterThan(0);
    expect(targets.filter((target) => !getRole(target) || !getLabel(target)).map(getLabel)).toEqual(
      [],
    );
  });

  test('every tap target is at least 48 pt high', async () => {
    const targets = await findTapTargets(url);

    const smallTargets = targets.filter(
      (target) => getMinHeight(target) + 2 * (target.props.hitSlop ?? 0) < MIN_TOUCH_SIZE,
    );

    expect(smallTargets.map(getLabel)).toEqual([]);
  });
});
