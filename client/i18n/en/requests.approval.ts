import { defineStrings } from '@/i18n';

export const approvalStrings = defineStrings('requests.approval', {
  note: {
    add: 'Approve with a note',
    label: 'Note for everyone on this request',
    why: 'Why are you deciding this yourself?',
    missing: 'Say why, for the timeline.',
    confirm: 'Approve request',
  },
  comments_one: '{{count}} comment',
  comments_other: '{{count}} comments',
  nobody: 'an approver who is yet to be added',
  readFirst: 'Read first',
  passedOn: 'Approved. It goes to {{name}} next.',
  notice: {
    covering: 'You are covering for {{name}}, who is away.',
    override: 'This waits for {{name}}. As an admin you can decide it yourself, with a note.',
    asked: '{{name}} has written to you. Answer below, or amend the request.',
    requesterLeft: 'The account of {{name}}, who asked for this, is deactivated. Check that it is still wanted.',
  },
  row: { requesterLeft: 'Requester deactivated' },
  timeline: { covering: 'covering for {{name}}', overridden: 'decided as an admin', ahead: 'Approval by {{name}}' },
  amend: {
    action: 'Amend',
    title: 'Amend request',
    warning: 'Its approvals start again.',
    done: 'Request amended',
  },
  editor: {
    stage: 'Stage {{number}}',
    add: 'Add a stage',
    remove: 'Remove stage {{number}}',
    hint: 'Changes apply to new requests. Those under way keep their stages.',
    sameSchool: "Only its members at the request's school",
    minCost: 'Only from a total cost of',
    minCostHint: 'In {{currency}}. Requests that cost less skip this stage.',
    noApprover: 'Nobody in {{team}} can approve at {{schools}}, so admins decide there. Set schools under Users.',
  },
  sentence: {
    atSchool: "the school's {{team}}",
    adminsInstead: 'an admin (nobody in {{team}} can approve)',
    from: '{{stage}} from {{cost}}',
    then: ', then ',
    and: '{{others}} and {{last}}',
    whole: '{{stages}}; then {{queues}}',
  },
});
