import { toColomboDate } from "@labpalam/rules";

export const verifyRider = ({ riders, clock }, riderId) => {
  riders.decideVerification(riderId, {
    status: "verified",
    decidedBy: "Demo coordinator",
    trainedOn: toColomboDate(clock.now()),
  });
};
