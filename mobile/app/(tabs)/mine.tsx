import { Header } from '@/components';

export default function Route() {
  return <Header title="My activities" />;
}
