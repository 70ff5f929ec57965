import TextRecognition, {
  TextRecognitionScript,
} from '@react-native-ml-kit/text-recognition';
import type { TextRecognizer } from '../photos';
import { files } from './files';

export const textRecognizer: TextRecognizer = {
  async recognizeLines(photoPath) {
    // On iOS, ML Kit raises a native exception when it is given no image.
    if (!(await files.hasFile(photoPath))) {
      throw new Error('photoPath does not exist');
    }
    const { blocks } = await TextRecognition.recognize(
      files.getUri(photoPath),
      // The Korean model also reads Latin script.
      TextRecognitionScript.KOREAN,
    );
    return blocks
      .flatMap(block => block.lines)
      .map(({ text, frame }) => ({ text, top: frame?.top ?? 0 }))
      .sort((first, second) => first.top - second.top)
      .map(line => line.text);
  },
};
