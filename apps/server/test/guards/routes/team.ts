import { newPhone } from '../../support/market';
import { anyStaff, drivers, owners, type Rows, signedIn } from '../row';
import type { World } from '../world';

const onInvitation = ({ invitation }: World) => ({ id: invitation.id });
const renews = ['invitations.expires_at'];

export const teamRows = {
  listTeam: { who: anyStaff },
  removeMember: { who: ['owner'], input: ({ people }) => ({ id: people.staff.id }), spoils: true },
  leaveTeam: { who: [...drivers, ...anyStaff], spoils: true },
  listTeamInvitations: { who: owners },
  inviteMember: { who: owners, input: () => ({ phone: newPhone(), role: 'driver' }), renews },
  revokeInvitation: { who: ['owner'], input: onInvitation, spoils: true },
  listMyInvitations: { who: signedIn },
  acceptInvitation: { who: ['otherCustomer'], input: onInvitation, spoils: true },
  declineInvitation: { who: ['otherCustomer'], input: onInvitation, spoils: true },

  listAdmins: { who: ['admin'] },
  removeAdmin: { who: ['admin'], input: ({ otherAdmin }) => ({ id: otherAdmin.id }), spoils: true },
  listAdminInvitations: { who: ['admin'] },
  inviteAdmin: { who: ['admin'], input: () => ({ phone: newPhone() }), renews },
  revokeAdminInvitation: {
    who: ['admin'],
    input: ({ adminInvitation }) => ({ id: adminInvitation.id }),
    spoils: true,
  },
} satisfies Rows;
