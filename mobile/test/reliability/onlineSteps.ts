import { selectIncomingProposals } from '../../src/store/borrowings/borrowingSelectors';
import {
  confirmProposal,
  declineProposal,
} from '../../src/store/borrowings/borrowingThunks';
import { selectIncomingLinkRequests } from '../../src/store/links/linkSelectors';
import {
  acceptLinkRequest,
  declineLinkRequest,
  sendLinkRequest,
  unlinkFriend,
} from '../../src/store/links/linkThunks';
import { selectFriends } from '../../src/store/records/recordSelectors';
import { runConnected } from './connection';
import type { Device, Simulation } from './Simulation';

// A step acts on what the device displays, which may be out of date.

export async function requestLink(simulation: Simulation, device: Device) {
  const friend = simulation.random.pickRecord(
    device.app
      .select(selectFriends)
      .filter(({ phone, linkedUserId }) => phone && !linkedUserId),
  );
  return (
    friend !== undefined &&
    runConnected(simulation, device, {
      name: 'request link',
      path: '/links',
      thunk: sendLinkRequest(friend),
    })
  );
}

export async function answerLinkRequest(
  simulation: Simulation,
  device: Device,
) {
  const { random } = simulation;
  const request = random.pickRecord(
    device.app.select(selectIncomingLinkRequests),
  );
  if (!request) {
    return false;
  }
  if (random.drawBoolean(10)) {
    return runConnected(simulation, device, {
      name: 'decline link',
      path: `/links/${request.id}/decline`,
      thunk: declineLinkRequest(request.id),
    });
  }
  const chosenFriend = random.drawBoolean(20)
    ? random.pickRecord(device.app.select(selectFriends))
    : undefined;
  return runConnected(simulation, device, {
    name: 'accept link',
    path: `/links/${request.id}/accept`,
    thunk: acceptLinkRequest(request.id, chosenFriend?.id),
  });
}

export async function unlinkMember(simulation: Simulation, device: Device) {
  const friend = simulation.random.pickRecord(
    device.app.select(selectFriends).filter(({ linkedUserId }) => linkedUserId),
  );
  return (
    friend !== undefined &&
    runConnected(simulation, device, {
      name: 'unlink',
      path: `/friends/${friend.id}/link`,
      thunk: unlinkFriend(friend.id),
    })
  );
}

export async function answerProposal(simulation: Simulation, device: Device) {
  const { random } = simulation;
  const proposal = random.pickRecord(
    device.app.select(selectIncomingProposals),
  );
  if (!proposal) {
    return false;
  }
  const name = random.drawBoolean(70) ? 'confirm' : 'decline';
  return runConnected(simulation, device, {
    name,
    path: `/borrowings/${proposal.id}/${name}`,
    thunk: (name === 'confirm' ? confirmProposal : declineProposal)(proposal),
  });
}
