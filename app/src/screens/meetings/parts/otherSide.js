import {sideOf} from '@exhibition/rules/meetings';

/** Whom `userId` meets: the stand, or its visitor. */
export const otherSide = (meeting, userId) =>
  sideOf(meeting, userId) === 'visitor'
    ? {
        name: meeting.standName,
        logoUrl: meeting.standLogoUrl,
        zone: meeting.standZone,
      }
    : {
        name: meeting.requesterName,
        company: meeting.requesterCompany,
        zone: meeting.requesterZone,
      };
