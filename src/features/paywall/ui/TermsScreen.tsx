import { Card } from '@/shared/ui/Card';
import { StackScreen } from '@/shared/ui/screens/StackScreen';
import { Section } from '@/shared/ui/Section';
import { Text } from '@/shared/ui/Text';

const TERMS = [
  {
    title: 'Billing',
    text: 'Your app store takes the payment and handles refunds under its own terms. A subscription renews automatically unless you cancel it in the store at least 24 hours before the period ends. A free trial becomes a paid subscription in the same way.',
  },
  {
    title: 'Lifetime',
    text: 'Lifetime is one payment and never renews. Buying it doesn’t cancel a subscription, so cancel that in the store.',
  },
  {
    title: 'If Pro ends',
    text: 'You keep every record and certificate, and you can still edit, renew, sync and back up. Adding past the free limits and exporting need Pro.',
  },
  {
    title: 'Your board has the last word',
    text: 'Perennial counts the hours you give it. It can’t see all of a board’s rules, so confirm your requirements with your board.',
  },
];

export function TermsScreen() {
  return (
    <StackScreen title="Terms">
      {TERMS.map(({ title, text }) => (
        <Section key={title} title={title}>
          <Card>
            <Text variant="callout">{text}</Text>
          </Card>
        </Section>
      ))}
    </StackScreen>
  );
}
