import { type RoutingRuleInput, routingRuleInput, type RoutingTable } from '@schooldesk/contract/routing/schemas';
import { useSaveRoutingTable } from '../services/api';

/** Each edit is made to the table as it is by now, and saved at once. */
export function useRuleEdits({ items, version }: RoutingTable) {
  const saving = useSaveRoutingTable();
  const save = (rules: RoutingRuleInput[]) =>
    saving.mutateAsync({ body: { items: rules.map((rule) => routingRuleInput.parse(rule)), seenVersion: version } });
  const without = (id: string) => items.filter((rule) => rule.id !== id);
  return {
    /** A rule whose first save was not answered may be in the table already. */
    add: (rule: RoutingRuleInput & { id: string }) => save([...without(rule.id), rule]),
    change: (id: string, changes: Partial<RoutingRuleInput>) =>
      save(items.map((rule) => (rule.id === id ? { ...rule, ...changes } : rule))),
    remove: (id: string) => save(without(id)),
    moveTo(rule: RoutingRuleInput & { id: string }, place: number) {
      const others = without(rule.id);
      return save([...others.slice(0, place), rule, ...others.slice(place)]);
    },
  };
}
