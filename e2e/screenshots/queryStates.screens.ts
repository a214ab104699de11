import { logInAs } from '../support/server';
import { expect, test } from '../support/test';
import { captureScreen, interceptApi } from './captureScreen';

/** The name, route, API path and empty heading of each list that has no parameters. */
const lists = [
  ['rewards/prizes', 'Rewards', '/prizes', 'Prizes are on the way'],
  ['rewards/leaderboard', 'Leaderboard', '/leaderboard*', 'The top spot is open'],
  ['deals/list', 'Deals', '/deals', 'No deals right now'],
  ['notifications/list', 'Notifications', '/notifications*', 'All quiet for now'],
  ['support/requests', 'SupportRequests', '/support*', 'No requests yet'],
  ['support/inbox', 'AdminSupportInbox', '/admin/support*', 'All caught up'],
  ['rewards/admin-orders', 'AdminOrders', '/admin/orders*', 'Nothing here'],
  ['rewards/admin-prizes', 'AdminPrizes', '/admin/prizes', 'No prizes yet'],
  ['deals/admin-list', 'AdminDeals', '/admin/deals', 'No deals yet'],
  ['events/admin-list', 'AdminEvents', '/admin/events', 'No events yet'],
  ['trails/admin-list', 'AdminFeaturedTrails', '/admin/featured-trails', 'No featured trails yet'],
  ['admin/breweries', 'AdminBreweries', '/admin/breweries', 'No breweries yet'],
  ['admin/badges', 'AdminBadges', '/admin/badges', 'No badges yet'],
  ['admin/people', 'AdminPeople', '/admin/users*', 'No staff yet'],
  ['admin/reviews', 'AdminStampReviews', '/admin/stamp-reviews*', 'No missed stamps'],
] as const;

/** Only the leaderboard reads `currentUser`. */
const emptyList = { items: [], currentUser: { points: 0, isHidden: false } };

for (const [name, routeName, path, emptyHeading] of lists) {
  test(`states of ${name}`, async ({ app }) => {
    const session = await logInAs(routeName.startsWith('Admin') ? 'admin' : 'visitor');
    const skeleton = app.page.getByRole('progressbar', { name: 'Loading' });

    async function launchOnList() {
      await app.launch({ session, device: { notificationsPermission: 'granted' } });
      await app.openScreen(routeName);
      await expect(app.getButton('Back')).toBeVisible();
    }

    await launchOnList();
    await expect(skeleton).toBeHidden();
    await app.setDeviceState({ isOnline: false });
    await expect(app.getText('Offline')).toBeVisible();
    await captureScreen(app, `${name}-offline`);

    await interceptApi(app, path, 'pending');
    await launchOnList();
    await expect(skeleton).toBeVisible();
    await captureScreen(app, `${name}-loading`);

    await interceptApi(app, path, 'error');
    await launchOnList();
    await expect(app.getHeading('That didn’t load')).toBeVisible();
    await captureScreen(app, `${name}-error`);

    await interceptApi(app, path, { json: emptyList });
    await app.getButton('Retry').click();
    await expect(app.getHeading(emptyHeading)).toBeVisible();
    await captureScreen(app, `${name}-empty`);
  });
}
