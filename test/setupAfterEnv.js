import { configure } from "@testing-library/react-native";

// The whole app renders in these tests, which takes seconds on a busy machine.
configure({ asyncUtilTimeout: 20_000 });
