// The native pager: it lays out every page, and reports the one that it is told to show.
import { Component, type ReactNode } from 'react';

interface Props {
  onPageSelected: (event: { nativeEvent: { position: number } }) => void;
  children: ReactNode;
}

class MockPager extends Component<Props> {
  setPage = (position: number) => this.props.onPageSelected({ nativeEvent: { position } });
  setPageWithoutAnimation = this.setPage;

  override render() {
    return this.props.children;
  }
}

jest.mock('react-native-pager-view', () => ({ __esModule: true, default: MockPager }));
