import { getText, signIn } from '../support/actions';
import { expect, test } from '../support/cameraFixtures';
import { MemberApi } from '../support/memberApi';

test('5: a label from another organisation is refused, even if its code exists here', async ({
  page,
  plant,
  showBarcode,
}) => {
  await plant.manager.createAsset({ siteId: plant.siteId, name: 'Our pump', code: 'PMP-014' });
  const otherAdmin = await MemberApi.signUp(plant.manager.serverUrl, 'Another Plant');
  await otherAdmin.createAsset({
    siteId: await otherAdmin.createSite('Elsewhere'),
    name: 'Their pump',
    code: 'PMP-014',
  });
  await showBarcode(`tappet://scan?orgId=${otherAdmin.member.orgId}&code=PMP-014`);

  await signIn(page, plant.operator, '/scan');

  await expect(getText(page, 'Not an asset in your organisation')).toBeVisible();
});
