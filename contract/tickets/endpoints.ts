import { z } from 'zod';
import type { EndpointTable } from '../api';
import { pageOf, seenFields } from '../fields';
import { colleagueSchema } from './followers';
import {
  fieldChangeInput,
  newMessageInput,
  newTicketInput,
  requesterQuery,
  suggestionQuery,
  ticketListQuery,
} from './inputs';
import { outageSchema } from './outages';
import { newSavedReplyInput, savedReplyInput, savedReplySchema } from './savedReplies';
import {
  reportDefaultsSchema,
  requesterSchema,
  ticketCountsSchema,
  ticketDetailSchema,
  ticketMessageSchema,
  ticketSchema,
} from './schemas';
import { ticketSettingsSchema } from './settings';
import { newStepInput, stepTickInput } from './steps';

export const ticketEndpoints = {
  'GET /tickets': {
    summary: 'The tickets that the user may see, newest first',
    query: ticketListQuery,
    response: pageOf(ticketSchema),
  },
  'POST /tickets': { summary: 'Open a ticket', body: newTicketInput, response: ticketDetailSchema, creates: true },
  'GET /tickets/:id': { summary: 'A ticket with all that the user may read of it', response: ticketDetailSchema },
  'POST /tickets/:id/messages': {
    summary: 'Post a reply or an internal note',
    body: newMessageInput,
    response: ticketMessageSchema,
    creates: true,
  },
  'POST /tickets/:id/status-changes': {
    summary: 'Change one field of a ticket',
    body: fieldChangeInput,
    response: ticketDetailSchema,
  },
  'POST /tickets/:id/messages/:messageId/make-internal': {
    summary: "Turn one's own reply, with its files, into an internal note",
    response: ticketDetailSchema,
  },
  'DELETE /tickets/:id/messages/:messageId': {
    summary: "Remove a message and its files for good; the ticket's own id names its description",
    response: ticketDetailSchema,
  },
  'POST /tickets/:id/steps': { summary: 'Add a step', body: newStepInput, response: ticketDetailSchema, creates: true },
  'PUT /tickets/:id/steps/:stepId': {
    summary: 'Tick or untick a step',
    body: stepTickInput,
    response: ticketDetailSchema,
  },
  'DELETE /tickets/:id/steps/:stepId': { summary: 'Remove a step', response: ticketDetailSchema },
  'PUT /tickets/:id/followers/:userId': {
    summary: 'Let an active colleague read, answer and hear of a ticket as its requester does',
    response: ticketDetailSchema,
  },
  'DELETE /tickets/:id/followers/:userId': {
    summary: 'Remove a follower, or stop following',
    response: ticketDetailSchema,
  },
  'GET /colleagues': {
    summary: 'Up to 20 active users who match `q`, which takes two letters or more',
    query: suggestionQuery,
    response: pageOf(colleagueSchema),
  },
  'POST /tickets/:id/detach': {
    summary: 'Reopen a duplicate as a ticket of its own, which its requester may do too',
    response: ticketDetailSchema,
  },
  'GET /outages': { summary: 'The tickets on the service board, by title', response: pageOf(outageSchema) },
  'GET /me/report-defaults': {
    summary: "The user's last room and the devices that they hold",
    response: reportDefaultsSchema,
  },
  'GET /ticket-counts': { summary: 'How many active tickets each view and queue holds', response: ticketCountsSchema },
  'GET /ticket-locations': {
    summary: 'Up to 50 known locations that contain `q`',
    query: suggestionQuery,
    response: pageOf(z.string()),
  },
  'GET /requesters': {
    summary: 'Up to 20 active users whose name or email matches `q`; with `directory`, also staff with no account',
    query: requesterQuery,
    response: pageOf(requesterSchema),
  },
  'GET /saved-replies': {
    summary: "All of the workspace's saved replies, by title",
    response: pageOf(savedReplySchema),
  },
  'POST /saved-replies': {
    summary: 'Save a reply',
    body: newSavedReplyInput,
    response: savedReplySchema,
    creates: true,
  },
  'PUT /saved-replies/:id': {
    summary: 'Edit a saved reply',
    body: savedReplyInput.extend(seenFields),
    response: savedReplySchema,
  },
  'DELETE /saved-replies/:id': { summary: 'Delete a saved reply' },
  'GET /ticket-settings': { summary: 'School hours, due times and the closing rule', response: ticketSettingsSchema },
  'PUT /ticket-settings': {
    summary: 'Replace the ticket settings; a missing field returns to its default',
    body: ticketSettingsSchema.extend(seenFields),
    response: ticketSettingsSchema,
  },
} satisfies EndpointTable;
