import {isHost} from '@exhibition/rules/seminars';
import {createAgenda} from './agenda.js';
import {createAudience} from './audience.js';
import {createPersonalData} from './personalData.js';
import {createPlanning} from './planning.js';
import {createQuestionFeed} from './questionFeed.js';
import {createQuestions} from './questions.js';
import {createRunning} from './running.js';
import {createSchedule} from './schedule.js';

export {dutiesOf} from './rows.js';

// Every change is published as `seminar:changed {eventId, seminarId}`, deletion included.
export function createSeminars(services) {
  const schedule = createSchedule(services);
  const audience = createAudience(services, schedule);
  const feed = createQuestionFeed(services);
  return {
    ...schedule,
    ...audience,
    ...createPlanning(services, schedule),
    ...createRunning(services, schedule),
    ...createAgenda(services, schedule),
    ...createPersonalData(services, feed),
    questions: createQuestions(services, schedule, feed),
    isHost,
    close() {
      audience.close();
      feed.close();
    },
  };
}
