import { copyText } from '@/device/clipboard';
import { toast } from '@/toast';

export async function copyAndSay(text: string, done: string, failed: string) {
    if (await copyText(text)) toast(done);
    else toast(failed, 'error');
}
