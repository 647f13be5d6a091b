import { Share } from 'react-native';
import { createTextSharingServices } from '../../src/services/textSharing';

it('passes the text to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await createTextSharingServices().shareText('2020 SMPL 9');

  expect(share).toHaveBeenCalledWith({ message: '2020 SMPL 9' });
});
