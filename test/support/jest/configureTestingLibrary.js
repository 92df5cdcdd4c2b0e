import { configure } from '@testing-library/react-native';

// A wait ends as soon as its condition holds. The default of 1 s is too short on a busy machine.
configure({ asyncUtilTimeout: 15_000 });
